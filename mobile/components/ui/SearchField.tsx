import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search-outline" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon="close-outline" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: spacing.md } });
