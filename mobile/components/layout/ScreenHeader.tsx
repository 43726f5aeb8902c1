import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { closeScreen } from './navigation';
import { SyncBadge } from './SyncBadge';

/** Leads with the menu button on a drawer screen, and with Back on any other. */
export function ScreenHeader({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={[styles.side, styles.leadingSide]}>
        {navigation.getState()?.type === 'drawer' ? (
          <IconButton
            icon="menu-outline"
            label="Open menu"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconButton icon="arrow-back-outline" label="Go back" onPress={closeScreen} />
        )}
      </View>
      <Text
        variant="title"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>
        <SyncBadge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  side: { minWidth: 68 },
  leadingSide: { alignItems: 'flex-start' },
  title: { flex: 1, textAlign: 'center' },
});
