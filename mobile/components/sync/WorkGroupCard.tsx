import { formatCount } from '@fieldvouch/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import type { WorkGroup } from '@/services/sync/unsyncedWork';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { FailedWorkButtons } from './FailedWorkButtons';
import { formatWorkCount } from './formatWorkCount';
import { UnsyncedItemRow } from './UnsyncedItemRow';

const PREVIEW_ENTRY_COUNTS = { failed: 4, pending: 0 };

export function WorkGroupCard({ group, now }: { group: WorkGroup; now: Date }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { state, entries } = group;
  const isFailed = state === 'failed';
  const previewEntries = entries.slice(0, PREVIEW_ENTRY_COUNTS[state]);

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
      {group.messages.map((message) =>
        isFailed ? (
          <Banner key={message} tone="fail" message={message} />
        ) : (
          <IconText key={message} icon="warning-outline" color={tones.warning.foreground}>
            {message}
          </IconText>
        ),
      )}
      {(isExpanded ? entries : previewEntries).map(({ sequence, item }) => (
        <UnsyncedItemRow key={sequence} item={item} now={now} />
      ))}
      {entries.length > previewEntries.length && (
        <Button
          variant="plain"
          icon={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
          label={
            isExpanded
              ? 'Show less'
              : `Show ${formatCount(entries.length - previewEntries.length, isFailed ? 'more change' : 'change')}`
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isFailed && <FailedWorkButtons group={group} />}
    </Card>
  );
}
