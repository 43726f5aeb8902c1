import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors, iconSizes } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: string;
}

/** Hidden from screen readers: the adjacent text or the control's label carries the meaning. */
export function Icon({ name, size = 'inline', color = colors.secondaryText }: Props): ReactNode {
  return <Ionicons name={name} size={iconSizes[size]} color={color} aria-hidden />;
}
