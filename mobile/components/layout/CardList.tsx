import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { FlatListProps, ScrollViewProps } from 'react-native';
import { spacing } from '@/constants/theme';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { screenContentStyle } from './Screen';

type CardListProps = ScrollViewProps &
  Pick<FlatListProps<unknown>, 'ListHeaderComponentStyle' | 'refreshing' | 'onRefresh'>;

/** Returns the props of a `FlatList` or `SectionList` that fills a `Screen` and syncs on refresh. */
export function useCardListProps(): CardListProps {
  const { syncEngine } = useSession();
  const syncCommand = useCommand(() => syncEngine.syncRecords());
  return {
    contentContainerStyle: screenContentStyle,
    ListHeaderComponentStyle: styles.header,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshing: syncCommand.isPending,
    onRefresh: syncCommand.run,
  };
}

export function CardList<Item>(flatListProps: FlatListProps<Item>): ReactNode {
  return <FlatList {...useCardListProps()} {...flatListProps} />;
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
