import type { PushItem } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { formatRelativeDateTime } from '@/services/dateFormats';
import { describeItem } from '@/services/sync/describeItem';
import { PhotoGrid } from '../photos/PhotoGrid';
import { SignatureImage } from '../signatures/SignatureImage';
import { Text } from '../ui/Text';

/** One saved change in full. Its text can be selected, so that rejected work can be copied. */
export function UnsyncedItemRow({ item, now }: { item: PushItem; now: Date }): ReactNode {
  const { summary, details } = useLiveQuery(describeItem, item);
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="strong">{summary}</Text>
        <Text variant="secondary">{formatRelativeDateTime(item.recordedAt, now)}</Text>
      </View>
      {details.map((detail) => (
        <Text key={detail} selectable>
          {detail}
        </Text>
      ))}
      {item.op === 'upsert' && item.table === 'photos' && <PhotoGrid photos={[item.row]} />}
      {item.table === 'signatures' && (
        <SignatureImage svgPath={item.row.svgPath} signerName={item.row.signerName} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
