import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChangePasswordForm } from '@/components/setup/ChangePasswordForm';

/** A drawer screen stays mounted, so the form is unmounted on blur to clear typed passwords. */
export default function ChangePasswordScreen(): ReactNode {
  return useIsFocused() && <ChangePasswordForm />;
}
