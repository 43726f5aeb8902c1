import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing, targetSizes } from '@/constants/theme';
import { matchesSearch } from '@/services/search';
import type { AssetTemplateDraft, StepDraft } from '@/services/setup/formSchemas';
import { screenContentStyle } from '../../layout/Screen';
import { ChipGroup } from '../../ui/ChipGroup';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { SetupCard } from '../SetupList';
import { StepCard } from './StepCard';
import { useTaskTypeDraft } from './TaskTypeDraftProvider';

/** Also the path segment of the section's form. */
export type DraftSection = 'steps' | 'asset-templates';

const MIN_SEARCHABLE_ITEM_COUNT = 10;
/** Clears the footer, which stays above the keyboard. */
const KEYBOARD_OFFSET = targetSizes.large + 2 * spacing.xl;

const EMPTY_STATES: Record<DraftSection, ReactElement> = {
  steps: (
    <EmptyState
      icon="list-outline"
      title="No steps yet"
      message="Add each check, reading or photo that the engineer records."
    />
  ),
  'asset-templates': (
    <EmptyState
      icon="cube-outline"
      title="No asset templates"
      message="Add any kinds of equipment that this task covers, such as a fire door."
    />
  ),
};

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

interface Props {
  section: DraftSection;
  onSectionChange: (section: DraftSection) => void;
  /** Receives the `stepKey` of a step or the `id` of an asset template. */
  onOpen: (key: string) => void;
  header: ReactNode;
  footer: ReactElement | null;
}

/** Lists the steps or the asset templates of the draft. Virtualised, as each can number hundreds. */
export function DraftList({ section, onSectionChange, onOpen, header, footer }: Props): ReactNode {
  const { steps, assetTemplates } = useTaskTypeDraft();
  const [searchText, setSearchText] = useState('');
  const items: (StepDraft | AssetTemplateDraft)[] = section === 'steps' ? steps : assetTemplates;

  function selectSection(newSection: DraftSection): void {
    setSearchText('');
    onSectionChange(newSection);
  }

  return (
    <FlatList
      data={items.filter((item) =>
        matchesSearch(searchText, ['stepKey' in item ? item.prompt : item.name]),
      )}
      keyExtractor={(item) => ('stepKey' in item ? item.stepKey : item.id)}
      renderItem={({ item }) =>
        'stepKey' in item ? (
          <StepCard step={item} onPress={() => onOpen(item.stepKey)} />
        ) : (
          <SetupCard onPress={() => onOpen(item.id)}>
            <Text variant="strong">{item.name}</Text>
          </SetupCard>
        )
      }
      ListHeaderComponent={
        <>
          {header}
          <ChipGroup
            label="Show"
            options={[
              { value: 'steps', label: `Steps (${steps.length})` },
              { value: 'asset-templates', label: `Asset templates (${assetTemplates.length})` },
            ]}
            value={section}
            onChange={selectSection}
          />
          {(items.length >= MIN_SEARCHABLE_ITEM_COUNT || searchText !== '') && (
            <SearchField label="Search this list" value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      ListEmptyComponent={
        items.length > 0 ? (
          <EmptyState icon="search-outline" title="Nothing matches" message="Try another word." />
        ) : (
          EMPTY_STATES[section]
        )
      }
      ListFooterComponent={footer}
      ListHeaderComponentStyle={styles.group}
      ListFooterComponentStyle={styles.group}
      contentContainerStyle={screenContentStyle}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={renderScrollView}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
