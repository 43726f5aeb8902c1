import { formatCount } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useIsOnline } from '@/hooks/useSession';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { openSyncStatus } from './navigation';

/** The connection state and the number of unsynced changes. Opens Sync status. */
export function SyncBadge(): ReactNode {
  const isOnline = useIsOnline();
  const { totalCount, failedItemCount } = useLiveQuery(countUnsyncedWork);
  const connectionLabel = isOnline ? 'Online' : 'Offline';
  const countLabel = totalCount === 0 ? 'all synced' : formatCount(totalCount, 'unsynced change');
  const connectionColor = tones[isOnline ? 'pass' : 'warning'].foreground;
  const countColor = failedItemCount > 0 ? tones.fail.foreground : colors.primaryText;

  return (
    <Touchable
      aria-label={`${connectionLabel}, ${countLabel}`}
      onPress={openSyncStatus}
      style={styles.badge}
    >
      <View style={styles.row}>
        <Icon name={isOnline ? 'wifi-outline' : 'cloud-offline-outline'} color={connectionColor} />
        {totalCount > 0 && (
          <Text
            variant="pill"
            color={colors.onPrimary}
            style={[styles.count, { backgroundColor: countColor }]}
          >
            {totalCount}
          </Text>
        )}
      </View>
      <Text variant="pill" color={connectionColor}>
        {connectionLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: {
    minWidth: 20,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    textAlign: 'center',
  },
});
