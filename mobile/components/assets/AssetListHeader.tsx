import type { ReactNode } from 'react';
import type { AssetChecklist } from '@/services/assets/assetChecklist';
import { Banner } from '../ui/Banner';
import { SearchField } from '../ui/SearchField';
import { AssetProgress } from './AssetProgress';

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
  const { job, items, isEditable } = checklist;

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
          <AssetProgress job={job} jobAssets={items} />
        </>
      )}
    </>
  );
}
