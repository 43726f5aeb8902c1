import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { DrawerMenu } from '@/components/layout/DrawerMenu';
import { renderRoleGuard } from '@/components/layout/roleGuard';

export default function DrawerLayout(): ReactNode {
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenLayout={renderRoleGuard}
      screenOptions={{ headerShown: false, drawerType: 'front' }}
    />
  );
}
