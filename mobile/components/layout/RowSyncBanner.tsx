import type { ReactNode } from 'react';
import { getRowSyncState } from '@/database/queries/rowSyncState';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { Banner } from '../ui/Banner';

interface Props {
  rowId: string;
  /** Says what happens once the change is synced. */
  pendingMessage: string;
}

/** Renders nothing when the server has the user's last change to the row. */
export function RowSyncBanner({ rowId, pendingMessage }: Props): ReactNode {
  const syncState = useLiveQuery(getRowSyncState, rowId);
  if (syncState === 'synced') return null;
  return syncState === 'pending' ? (
    <Banner tone="information" message={`Saved on this phone. ${pendingMessage}`} />
  ) : (
    <Banner tone="fail" message="Your last change was not accepted. Sync status says why." />
  );
}
