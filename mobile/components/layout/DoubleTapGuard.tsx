import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches until it has been on a focused screen for `DOUBLE_TAP_INTERVAL_MS`. Consecutive
 * screens have their primary button at the same position, so one double tap would press two.
 */
export function DoubleTapGuard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setIsEnabled(false);
      };
    }, []),
  );
  return <View style={[style, { pointerEvents: isEnabled ? 'auto' : 'none' }]}>{children}</View>;
}
