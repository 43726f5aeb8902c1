import { useState } from 'react';
import type { ReactNode } from 'react';
import { CardList } from '@/components/layout/CardList';
import { ListEmptyState } from '@/components/layout/ListEmptyState';
import { Screen } from '@/components/layout/Screen';
import { QueuedJobCard } from '@/components/review/QueuedJobCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import { useNow } from '@/hooks/useNow';
import { useReviewQueue } from '@/hooks/useReviewQueue';
import type { ReviewStatus } from '@/services/review/reviewQueue';
import { matchesSearch } from '@/services/search';

const EMPTY_TEXTS: Record<ReviewStatus, { title: string; message: string }> = {
  submitted: {
    title: 'No jobs to review',
    message: 'Jobs appear here when engineers submit them. Pull down to check.',
  },
  approved: {
    title: 'No jobs to publish',
    message: 'Jobs appear here once they are approved.',
  },
  published: {
    title: 'No recent certificates',
    message: 'Find older jobs and their certificates in Reports.',
  },
};

export default function ReviewQueueScreen(): ReactNode {
  const [status, setStatus] = useState<ReviewStatus>('submitted');
  const [searchText, setSearchText] = useState('');
  const now = useNow();
  const queue = useReviewQueue();

  const statusOptions: { value: ReviewStatus; label: string }[] = [
    { value: 'submitted', label: `To review (${queue.submitted.length})` },
    { value: 'approved', label: `To publish (${queue.approved.length})` },
    { value: 'published', label: 'Published' },
  ];

  return (
    <Screen title="Review Queue">
      <CardList
        data={queue[status].filter(({ siteName, taskTypeName, submitterName }) =>
          matchesSearch(searchText, [siteName, taskTypeName, submitterName]),
        )}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <QueuedJobCard queuedJob={item} now={now} />}
        ListHeaderComponent={
          <>
            <SearchField label="Search jobs" value={searchText} onChangeText={setSearchText} />
            <ChipGroup label="Show" options={statusOptions} value={status} onChange={setStatus} />
          </>
        }
        ListEmptyComponent={
          <ListEmptyState
            pluralNoun="jobs"
            searchText={searchText}
            icon="checkmark-done-outline"
            {...EMPTY_TEXTS[status]}
          />
        }
      />
    </Screen>
  );
}
