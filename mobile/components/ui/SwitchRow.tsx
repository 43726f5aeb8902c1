import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text>{label}</Text>
        {hint !== undefined && <Text variant="secondary">{hint}</Text>}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.surface}
          trackColor={{ true: colors.primary, false: colors.inputBorder }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
