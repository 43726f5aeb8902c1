import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, radii, spacing, tones } from '@/constants/theme';
import type { Tone } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props {
  /** Read by screen readers. */
  label: string;
  tone: Tone;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Receives the colour that contrasts with the tile's background. */
  children: (color: string) => ReactNode;
}

/** A radio button that is tinted with `tone`, and filled with it when selected. */
export function ChoiceTile({
  label,
  tone,
  isSelected,
  onPress,
  style,
  children,
}: Props): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isSelected ? foreground : background }, style]}
    >
      {children(isSelected ? colors.onPrimary : foreground)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
