import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { targetSizes } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a minimum target size, and pressed and disabled feedback. */
export function Touchable({
  style,
  disabled,
  onPress,
  role = 'button',
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: targetSizes.standard, minWidth: targetSizes.standard },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
