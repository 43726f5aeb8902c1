import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps } from 'react-native';
import { colors, fontSizes } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof styles;
  color?: string;
}

export function Text({ variant = 'body', color, style, ...textProps }: Props): ReactNode {
  return (
    <NativeText style={[styles[variant], color !== undefined && { color }, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  prompt: { fontSize: fontSizes.prompt, fontWeight: '700', color: colors.text },
  title: { fontSize: fontSizes.title, fontWeight: '700', color: colors.text },
  strong: { fontSize: fontSizes.body, fontWeight: '600', color: colors.text },
  body: { fontSize: fontSizes.body, color: colors.text },
  label: { fontSize: fontSizes.secondary, fontWeight: '600', color: colors.secondaryText },
  secondary: { fontSize: fontSizes.secondary, color: colors.secondaryText },
  pill: { fontSize: fontSizes.pill, fontWeight: '700', color: colors.secondaryText },
});
