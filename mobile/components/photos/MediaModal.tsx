import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { IconButton } from '../ui/IconButton';

interface Props {
  closeLabel: string;
  onClose: () => void;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The full-screen frame of the camera and the photo viewer. iOS presents one modal at a time. */
export function MediaModal({
  closeLabel,
  onClose,
  headerAction,
  footer,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton
            icon="close-outline"
            label={closeLabel}
            color={colors.onPrimary}
            onPress={onClose}
          />
          {headerAction}
        </View>
        <View style={styles.media}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.mediaBackground },
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
  media: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.md },
});
