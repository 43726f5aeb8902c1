import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  color?: string;
  numberOfLines?: number;
  children: ReactNode;
}

/** One secondary fact on a card, such as an address or a due time. */
export function IconText({ icon, color, numberOfLines, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <Text variant="secondary" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: spacing.sm },
  text: { flexShrink: 1, minWidth: 0 },
});
