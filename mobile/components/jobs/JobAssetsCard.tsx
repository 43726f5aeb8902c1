import type { Job } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { selectJobAssets } from '@/services/assets/jobAssets';
import { AssetProgress } from '../assets/AssetProgress';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AssetResultPill } from './ResultPills';

const MAX_LISTED_ASSET_COUNT = 5;

export function JobAssetsCard({ job, isEditable }: { job: Job; isEditable: boolean }): ReactNode {
  const jobAssets = useLiveQuery(selectJobAssets, job);
  const unlistedCount = jobAssets.length - MAX_LISTED_ASSET_COUNT;

  return (
    <Card title="Assets">
      <AssetProgress job={job} jobAssets={jobAssets} />
      {jobAssets.slice(0, MAX_LISTED_ASSET_COUNT).map(({ asset, check }) => (
        <View key={asset.id} style={styles.row}>
          <View style={styles.name}>
            <Text>{asset.name}</Text>
            {asset.tag !== '' && <Text variant="secondary">{asset.tag}</Text>}
          </View>
          {check && <AssetResultPill result={check.result} />}
        </View>
      ))}
      {unlistedCount > 0 && <Text variant="secondary">and {unlistedCount} more</Text>}
      {(isEditable || jobAssets.length > 0) && (
        <Button
          variant="secondary"
          icon="cube-outline"
          label={isEditable ? 'Check assets' : 'View assets'}
          onPress={() => router.navigate(`/jobs/${job.id}/assets`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});
