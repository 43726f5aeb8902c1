import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import { useSyncState } from '@/hooks/useSession';
import { getFailureMessage } from '@/services/sync/syncMessages';
import type { WorkGroup } from '@/services/sync/unsyncedWork';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { FailedWorkButtons } from './FailedWorkButtons';
import { formatWorkCount } from './formatWorkCount';
import { UnsyncedItemList } from './UnsyncedItemList';

const FAILED_PREVIEW_COUNT = 4;

/** Omits the failure of the last sync, which the summary card shows once for all jobs. */
function SendErrors({ messages }: { messages: string[] }): ReactNode {
  const lastFailure = useSyncState((state) => state.lastFailure);
  const summaryMessage = lastFailure && getFailureMessage(lastFailure);
  return messages
    .filter((message) => message !== summaryMessage)
    .map((message) => (
      <IconText key={message} icon="warning-outline" color={tones.warning.foreground}>
        {message}
      </IconText>
    ));
}

export function WorkGroupCard({ group, now }: { group: WorkGroup; now: Date }): ReactNode {
  const isFailed = group.state === 'failed';
  return (
    <Card title={group.title}>
      {group.taskTypeName !== null && <Text>{group.taskTypeName}</Text>}
      <WrapRow>
        {isFailed ? (
          <Pill label="Not accepted" tone="fail" icon="alert-circle-outline" />
        ) : (
          <Pill label="Waiting to send" tone="information" icon="time-outline" />
        )}
        <Text variant="secondary">{formatWorkCount([group])}</Text>
      </WrapRow>
      {isFailed ? (
        group.messages.map((message) => <Banner key={message} tone="fail" message={message} />)
      ) : (
        <SendErrors messages={group.messages} />
      )}
      <UnsyncedItemList
        entries={group.entries}
        previewCount={isFailed ? FAILED_PREVIEW_COUNT : 0}
        now={now}
      />
      {isFailed && <FailedWorkButtons group={group} />}
    </Card>
  );
}
