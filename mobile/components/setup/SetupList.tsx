import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { matchesSearch } from '@/services/search';
import { CardList } from '../layout/CardList';
import { ListEmptyState } from '../layout/ListEmptyState';
import { Screen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import { NEW_RECORD_ID } from './RecordLoader';

export function SetupCard({
  onPress,
  children,
}: {
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.content}>{children}</View>
      <Icon name="chevron-forward-outline" />
    </Card>
  );
}

interface Props<Item> {
  title: string;
  addLabel: string;
  records: Item[];
  getSearchFields: (record: Item) => string[];
  renderCardContent: (record: Item) => ReactNode;
  /** Receives `NEW_RECORD_ID` from the add button. */
  onOpen: (id: string) => void;
  emptyState: ComponentProps<typeof EmptyState>;
  errorMessage?: string | null;
}

/** A searchable list screen whose cards and add button open a form. */
export function SetupList<Item extends { id: string }>({
  title,
  addLabel,
  records,
  getSearchFields,
  renderCardContent,
  onOpen,
  emptyState,
  errorMessage = null,
}: Props<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const pluralNoun = title.toLowerCase();

  /** Clears the search, which could otherwise hide the new record. */
  function openEmptyForm(): void {
    setSearchText('');
    onOpen(NEW_RECORD_ID);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={addLabel} icon="add-outline" onPress={openEmptyForm} />
        </>
      }
    >
      <CardList
        data={records.filter((record) => matchesSearch(searchText, getSearchFields(record)))}
        renderItem={({ item }) => (
          <SetupCard onPress={() => onOpen(item.id)}>{renderCardContent(item)}</SetupCard>
        )}
        ListHeaderComponent={
          records.length > 0 || searchText !== '' ? (
            <SearchField
              label={`Search ${pluralNoun}`}
              value={searchText}
              onChangeText={setSearchText}
            />
          ) : null
        }
        ListEmptyComponent={
          <ListEmptyState pluralNoun={pluralNoun} searchText={searchText} {...emptyState} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: spacing.xs },
});
