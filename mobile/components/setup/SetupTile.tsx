import { router } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  icon: IconName;
  recordCount: number;
  path: Href;
}

export function SetupTile({ label, icon, recordCount, path }: Props): ReactNode {
  return (
    <View style={styles.cell}>
      <Card onPress={() => router.navigate(path)} style={styles.tile}>
        <Icon name={icon} size="illustration" color={colors.primary} />
        <Text variant="strong" style={styles.centred}>
          {label}
        </Text>
        <Text variant="secondary" style={styles.centred}>
          {recordCount === 0 ? 'None yet' : `${recordCount} active`}
        </Text>
      </Card>
    </View>
  );
}

/** Lays out `SetupTile` children in two columns. */
export function SetupTileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  centred: { textAlign: 'center' },
});
