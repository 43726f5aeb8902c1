import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { cardShadow, colors, radii, spacing } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, onPress, style, children }: Props): ReactNode {
  const content = (
    <>
      {title !== undefined && (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
});
