import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { inputStyles } from './Field';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Read by screen readers, before `text`. */
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
  isInvalid?: boolean;
}

/** Looks like an input, shows its value, and opens a picker. */
export function InputButton({ label, text, icon, onPress, isInvalid }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      onPress={onPress}
      style={[inputStyles.frame, styles.button, isInvalid && inputStyles.invalid]}
    >
      <Text style={styles.text}>{text}</Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.sm, padding: spacing.md },
  text: { flex: 1 },
});
