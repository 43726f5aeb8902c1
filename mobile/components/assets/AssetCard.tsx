import type { Asset } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, targetSizes } from '@/constants/theme';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';

interface Props {
  asset: Asset;
  /** Shown beside the tag. The row is always high enough for them, so the list does not move. */
  controls?: ReactNode;
  children: ReactNode;
}

export function AssetCard({ asset, controls, children }: Props): ReactNode {
  return (
    <Card title={asset.name}>
      <View style={styles.tagRow}>
        <View style={styles.tag}>
          <IconText icon="pricetag-outline">{asset.tag || 'No tag'}</IconText>
        </View>
        {controls}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tagRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: targetSizes.standard,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  tag: { flex: 1, paddingVertical: spacing.xs },
});
