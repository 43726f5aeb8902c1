import { hasRole, ROLE_LABELS } from '@fieldvouch/domain';
import { DrawerContentScrollView, useDrawerStatus } from '@react-navigation/drawer';
import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { router, usePathname } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMinimumRole } from '@/constants/sections';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useSignOut';
import { ErrorBanner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DESTINATIONS: { path: Href & string; label: string; icon: IconName }[] = [
  { path: '/', label: 'My Jobs', icon: 'clipboard-outline' },
  { path: '/schedules', label: 'Schedule', icon: 'calendar-outline' },
  { path: '/review', label: 'Review Queue', icon: 'checkmark-done-outline' },
  { path: '/actions', label: 'Actions', icon: 'construct-outline' },
  { path: '/reports', label: 'Reports', icon: 'bar-chart-outline' },
  { path: '/setup', label: 'Setup', icon: 'settings-outline' },
  { path: '/sync-status', label: 'Sync status', icon: 'sync-outline' },
  { path: '/change-password', label: 'Change password', icon: 'key-outline' },
];

interface MenuItemProps {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

function MenuItem({ label, icon, isSelected = false, onPress }: MenuItemProps): ReactNode {
  const color = isSelected ? colors.primaryText : colors.text;
  return (
    <Touchable
      role="menuitem"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon name={icon} size="control" color={color} />
      <Text variant="strong" color={color} style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DrawerMenu({ navigation }: DrawerContentComponentProps): ReactNode {
  const { user, organisation } = useAccount();
  const currentPath = usePathname();
  const isClosed = useDrawerStatus() === 'closed';
  const signOutCommand = useSignOut();

  function openDestination(path: Href): void {
    navigation.closeDrawer();
    router.navigate(path);
  }

  return (
    <DrawerContentScrollView aria-hidden={isClosed}>
      <View style={styles.profile}>
        <Logo size={48} />
        <View style={styles.text}>
          <Text variant="title">{user.displayName}</Text>
          <Text variant="secondary">{ROLE_LABELS[user.role]}</Text>
          <Text variant="secondary">{organisation.name}</Text>
        </View>
      </View>
      {DESTINATIONS.filter(({ path }) => hasRole(user, getMinimumRole(path))).map(
        ({ path, label, icon }) => (
          <MenuItem
            key={path}
            label={label}
            icon={icon}
            isSelected={path === currentPath}
            onPress={() => openDestination(path)}
          />
        ),
      )}
      <MenuItem label="Sign out" icon="log-out-outline" onPress={signOutCommand.run} />
      <ErrorBanner message={signOutCommand.errorMessage} />
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  selectedItem: { backgroundColor: tones.information.background },
  text: { flex: 1 },
});
