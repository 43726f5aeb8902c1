import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useSyncState } from '@/hooks/useSession';
import { formatRelativeDateTime } from '@/services/dateFormats';
import { getFailureMessage } from '@/services/sync/syncMessages';
import type { WorkGroup } from '@/services/sync/unsyncedWork';
import { selectIsOnline } from '@/stores/syncStore';
import type { SyncState } from '@/stores/syncStore';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import type { Appearance } from '../ui/Pill';
import { Text } from '../ui/Text';
import { formatWorkCount } from './formatWorkCount';
import { SyncProgressView } from './SyncProgressView';

function getHeadline(syncState: SyncState, groups: WorkGroup[]): Appearance & { label: string } {
  if (syncState.isSyncing || syncState.uploadProgress) {
    return { label: 'Syncing…', tone: 'information', icon: 'sync-outline' };
  }
  if (groups.some((group) => group.state === 'failed')) {
    return { label: 'Needs your attention', tone: 'fail', icon: 'alert-circle-outline' };
  }
  if (!selectIsOnline(syncState)) {
    return { label: 'Working offline', tone: 'warning', icon: 'cloud-offline-outline' };
  }
  if (groups.length > 0 || syncState.lastFailure !== null) {
    return { label: 'Not synced yet', tone: 'warning', icon: 'time-outline' };
  }
  return { label: 'All synced', tone: 'pass', icon: 'cloud-done-outline' };
}

export function SyncSummaryCard({ groups, now }: { groups: WorkGroup[]; now: Date }): ReactNode {
  const { lastSyncedAt } = useAccount();
  const syncState = useSyncState((state) => state);
  const { label, tone, icon } = getHeadline(syncState, groups);
  const pendingGroups = groups.filter((group) => group.state === 'pending');
  const failedGroups = groups.filter((group) => group.state === 'failed');

  return (
    <Card>
      <View style={styles.headline}>
        <View style={[styles.icon, { backgroundColor: tones[tone].background }]}>
          <Icon name={icon} size="control" color={tones[tone].foreground} />
        </View>
        <View style={styles.headlineText}>
          <Text variant="title" role="heading" aria-live="polite">
            {label}
          </Text>
          <Text variant="secondary">
            {lastSyncedAt === null
              ? 'Never synced on this phone'
              : `Last synced ${formatRelativeDateTime(lastSyncedAt, now)}`}
          </Text>
        </View>
      </View>
      {groups.length === 0 && (
        <IconText icon="checkmark-done-outline">The office has all your work</IconText>
      )}
      {failedGroups.length > 0 && (
        <IconText icon="alert-circle-outline" color={tones.fail.foreground}>
          {formatWorkCount(failedGroups)} not accepted, kept below
        </IconText>
      )}
      {pendingGroups.length > 0 && (
        <IconText icon="phone-portrait-outline">
          {formatWorkCount(pendingGroups)} saved on this phone, to be sent automatically
        </IconText>
      )}
      <SyncProgressView />
      {syncState.lastFailure !== null && !syncState.isSyncing && (
        <Banner tone="warning" message={getFailureMessage(syncState.lastFailure)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  icon: { padding: spacing.md, borderRadius: radii.pill },
  headlineText: { flex: 1, gap: spacing.xs },
});
