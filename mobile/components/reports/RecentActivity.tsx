import type { ActivityEntry } from '@fieldvouch/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useSession';
import { getUserMessage } from '@/services/errorMessages';
import { AuditEventRow } from '../audit/AuditEventRow';
import { CardList } from '../layout/CardList';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

type ActivityQuery = UseQueryResult<ActivityEntry[]>;

function ActivityCard({ entry }: { entry: ActivityEntry }): ReactNode {
  const { event, siteName, taskTypeName } = entry;
  const hasJob = siteName !== null;
  return (
    <Card onPress={hasJob ? () => router.navigate(`/review/${event.jobId}`) : undefined}>
      {hasJob && (
        <Text variant="label">
          {siteName} · {taskTypeName}
        </Text>
      )}
      <AuditEventRow event={event} />
    </Card>
  );
}

function renderEmptyState({ data, error, refetch }: ActivityQuery): ReactElement {
  if (data) {
    return (
      <EmptyState
        icon="pulse-outline"
        title="No activity yet"
        message="Work appears here as it reaches the server."
      />
    );
  }
  if (!error) return <LoadingState message="Getting the activity…" />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="The activity did not load"
      message={getUserMessage(error)}
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}

export function RecentActivity({
  header,
  query,
}: {
  header: ReactNode;
  query: ActivityQuery;
}): ReactNode {
  const isOnline = useIsOnline();
  const isStale = query.data !== undefined && (query.isError || !isOnline);
  return (
    <CardList
      data={query.data ?? []}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item }) => <ActivityCard entry={item} />}
      ListHeaderComponent={
        <>
          {header}
          {isStale && (
            <Banner
              tone="warning"
              message="The latest activity may be missing. It updates once the server can be reached."
            />
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState(query)}
    />
  );
}
