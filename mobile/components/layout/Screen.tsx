import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  /** Null omits the header, which needs a signed-in user. */
  title: string | null;
  /** The primary button and its error. Stays above the safe area and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose child scrolls by itself, such as a list. */
export function Screen({
  title,
  footer,
  children,
  onFooterHeightChange,
}: ScreenProps & { onFooterHeightChange?: (height: number) => void }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !footer && { paddingBottom: insets.bottom }]}>
      {title === null ? <View style={{ height: insets.top }} /> : <ScreenHeader title={title} />}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
            onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  isScrollEnabled?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen that scrolls its content and keeps the focused input above the footer and keyboard. */
export function ScrollScreen({
  children,
  isScrollEnabled = true,
  scrollViewRef,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={isScrollEnabled}
        contentContainerStyle={screenContentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  footer: {
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export const screenContentStyle = styles.content;
