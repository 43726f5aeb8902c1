import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AssetListHeader } from '@/components/assets/AssetListHeader';
import { AssetsEmptyState } from '@/components/assets/AssetsEmptyState';
import { EditableAssetCard } from '@/components/assets/EditableAssetCard';
import { ReadOnlyAssetCard } from '@/components/assets/ReadOnlyAssetCard';
import { TemplatePrompts } from '@/components/assets/TemplatePrompts';
import { JobUnavailableScreen } from '@/components/jobs/JobUnavailableScreen';
import { useCardListProps } from '@/components/layout/CardList';
import { DoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { closeScreen } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { CameraNeededBanner } from '@/components/photos/CameraNeededBanner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecentCoordinates } from '@/hooks/useRecentCoordinates';
import { usePermission } from '@/hooks/usePermission';
import { findAssetChecklist } from '@/services/assets/assetChecklist';
import type { ChecklistItem } from '@/services/assets/assetChecklist';
import { matchesAssetSearch } from '@/services/assets/jobAssets';

export default function AssetCheckScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const [searchText, setSearchText] = useState('');
  const list = useRef<FlatList<ChecklistItem>>(null);
  const listProps = useCardListProps();
  const checklist = useLiveQuery(findAssetChecklist, jobId);
  const [initialAssetIds] = useState(() => new Set(checklist?.items.map(({ asset }) => asset.id)));
  const isCameraDenied = usePermission('camera').status === 'denied';
  useRecentCoordinates();
  if (!checklist) return <JobUnavailableScreen />;

  const { job, items, isEditable, unrecordedTemplates } = checklist;
  // An asset that was just added comes first, so that the user can mark it without searching.
  const visibleItems = [
    ...items.filter(({ asset }) => !initialAssetIds.has(asset.id)),
    ...items.filter(({ asset }) => initialAssetIds.has(asset.id)),
  ].filter(({ asset }) => matchesAssetSearch(searchText, asset));

  function openAssetForm(templateId = ''): void {
    setSearchText('');
    list.current?.scrollToOffset({ offset: 0, animated: false });
    router.navigate(`/jobs/${jobId}/add-asset?templateId=${templateId}`);
  }

  return (
    <Screen
      title="Asset Check"
      footer={
        isEditable && (
          <DoubleTapGuard style={styles.buttons}>
            <Button
              variant="secondary"
              icon="add-outline"
              label="Add asset"
              onPress={() => openAssetForm()}
              style={styles.button}
            />
            <Button label="Done" onPress={closeScreen} style={styles.button} />
          </DoubleTapGuard>
        )
      }
    >
      <FlatList
        {...listProps}
        ref={list}
        data={visibleItems}
        keyExtractor={({ asset }) => asset.id}
        renderItem={({ item }) =>
          isEditable ? (
            <EditableAssetCard job={job} item={item} isCameraDenied={isCameraDenied} />
          ) : (
            <ReadOnlyAssetCard item={item} />
          )
        }
        ListHeaderComponent={
          <>
            <AssetListHeader
              checklist={checklist}
              searchText={searchText}
              onSearchTextChange={setSearchText}
            />
            {isEditable && isCameraDenied && <CameraNeededBanner />}
          </>
        }
        ListEmptyComponent={<AssetsEmptyState hasAssets={items.length > 0} />}
        ListFooterComponent={
          isEditable ? (
            <TemplatePrompts
              templates={unrecordedTemplates}
              onAdd={(template) => openAssetForm(template.id)}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
