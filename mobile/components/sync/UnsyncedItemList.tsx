import { formatCount } from '@fieldvouch/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { OutboxEntry } from '@/database/queries/outbox';
import { Button } from '../ui/Button';
import { UnsyncedItemRow } from './UnsyncedItemRow';

/** The rows are not virtualised, and one job can have hundreds. */
const PAGE_ENTRY_COUNT = 25;

interface UnsyncedItemListProps {
  entries: OutboxEntry[];
  /** The number of entries that are shown without a tap. */
  previewCount: number;
  now: Date;
}

export function UnsyncedItemList({ entries, previewCount, now }: UnsyncedItemListProps): ReactNode {
  const [shownCount, setShownCount] = useState(previewCount);
  const nextPageCount = Math.min(entries.length - shownCount, PAGE_ENTRY_COUNT);
  return (
    <>
      {entries.slice(0, shownCount).map(({ sequence, item }) => (
        <UnsyncedItemRow key={sequence} item={item} now={now} />
      ))}
      {nextPageCount > 0 && (
        <Button
          variant="plain"
          icon="chevron-down-outline"
          label={`Show ${formatCount(nextPageCount, shownCount > 0 ? 'more change' : 'change')}`}
          onPress={() => setShownCount(shownCount + PAGE_ENTRY_COUNT)}
        />
      )}
      {shownCount > previewCount && entries.length > previewCount && (
        <Button
          variant="plain"
          icon="chevron-up-outline"
          label="Show less"
          onPress={() => setShownCount(previewCount)}
        />
      )}
    </>
  );
}
