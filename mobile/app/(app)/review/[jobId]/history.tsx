import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuditEventRow } from '@/components/audit/AuditEventRow';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { JobLoadFailure } from '@/components/review/JobLoadFailure';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/EmptyState';
import { useJobAuditEvents } from '@/hooks/useJobAuditEvents';

export default function JobHistoryScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { data: events = [], error, refetch } = useJobAuditEvents(jobId);

  return (
    <Screen title="History">
      <CardList
        data={[...events].reverse()}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => (
          <Card>
            <AuditEventRow event={item} />
          </Card>
        )}
        ListHeaderComponent={
          error && events.length > 0 ? (
            <Banner
              tone="warning"
              message="The latest events may be missing. Connect, then pull down to check."
            />
          ) : null
        }
        ListEmptyComponent={
          error ? (
            <JobLoadFailure title="The history did not load" error={error} onRetry={refetch} />
          ) : (
            <LoadingState message="Getting the history…" />
          )
        }
      />
    </Screen>
  );
}
