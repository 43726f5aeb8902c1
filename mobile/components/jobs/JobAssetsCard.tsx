import { formatCount } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { selectJobAssets } from '@/services/assets/jobAssets';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AssetResultPill } from './ResultPills';

const MAX_LISTED_ASSET_COUNT = 5;

export function JobAssetsCard({
  jobId,
  isEditable,
}: {
  jobId: string;
  isEditable: boolean;
}): ReactNode {
  const jobAssets = useLiveQuery(selectJobAssets, jobId);
  const checkCount = jobAssets.filter(({ check }) => check !== null).length;
  const unlistedCount = jobAssets.length - MAX_LISTED_ASSET_COUNT;

  return (
    <Card title="Assets">
      <Text variant="secondary">
        {jobAssets.length === 0
          ? 'None recorded at this site for this task.'
          : `${checkCount} of ${formatCount(jobAssets.length, 'asset')} marked`}
      </Text>
      {jobAssets.slice(0, MAX_LISTED_ASSET_COUNT).map(({ asset, check }) => (
        <View key={asset.id} style={styles.row}>
          <View style={styles.name}>
            <Text>{asset.name}</Text>
            <Text variant="secondary">{asset.tag}</Text>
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
          onPress={() => router.navigate(`/jobs/${jobId}/assets`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});
