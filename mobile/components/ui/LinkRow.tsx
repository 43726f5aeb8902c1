import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onPress: () => void;
  /** Shown under the title. */
  children?: ReactNode;
}

/** A row inside a card that opens another screen. */
export function LinkRow({ title, onPress, children }: Props): ReactNode {
  return (
    <Touchable role="link" onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <Text>{title}</Text>
        {children}
      </View>
      <Icon name="chevron-forward-outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  content: { flex: 1, gap: spacing.xs },
});
