import { formatCount } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { AssetChecklist } from '@/services/assets/assetChecklist';
import { Banner } from '../ui/Banner';
import { ProgressBar } from '../ui/ProgressBar';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

function getReadOnlyMessage({ job, isAssignee }: AssetChecklist): string {
  if (!isAssignee) return 'Only the engineer or team assigned to this job can mark its assets.';
  if (job.status === 'scheduled') return 'Start the job to mark its assets.';
  if (job.status === 'returned') return 'Reopen the job to change these results.';
  return 'The job is submitted, so these results cannot be changed.';
}

interface Props {
  checklist: AssetChecklist;
  searchText: string;
  onSearchTextChange: (text: string) => void;
}

export function AssetListHeader({ checklist, searchText, onSearchTextChange }: Props): ReactNode {
  const { items, isEditable } = checklist;
  const markedCount = items.filter((item) => item.check !== null).length;

  return (
    <>
      {!isEditable && <Banner tone="neutral" message={getReadOnlyMessage(checklist)} />}
      {items.length > 0 && (
        <>
          <SearchField
            label="Search by name or tag"
            value={searchText}
            onChangeText={onSearchTextChange}
          />
          <ProgressBar label="Assets marked" value={markedCount} maximum={items.length} />
          <Text variant="secondary">
            {markedCount} of {formatCount(items.length, 'asset')} marked
          </Text>
        </>
      )}
    </>
  );
}
