import type { ArchivableTable } from '@fieldvouch/domain';
import { Fragment, useMemo } from 'react';
import type { ReactNode } from 'react';
import { findRecord } from '@/database/records';
import type { LocalRecord } from '@/database/records';
import { useServiceContext } from '@/hooks/useSession';
import { UnavailableScreen } from '../layout/UnavailableScreen';

/** The route parameter that opens an empty form. */
export const NEW_RECORD_ID = 'new';

export function RecordUnavailableScreen(): ReactNode {
  return (
    <UnavailableScreen
      title="This is not in Setup"
      message="It may have been archived, or not have reached this phone yet."
    />
  );
}

interface Props<Table extends ArchivableTable | 'users'> {
  table: Table;
  id: string;
  /** Receives null when `id` is `NEW_RECORD_ID`. */
  children: (record: LocalRecord<Table> | null) => ReactNode;
}

/** Reads the record of a route once, so that a pull never replaces a form that is being edited. */
export function RecordLoader<Table extends ArchivableTable | 'users'>({
  table,
  id,
  children,
}: Props<Table>): ReactNode {
  const { database } = useServiceContext();
  const record = useMemo(() => findRecord(database, table, id), [database, table, id]);
  if (id === NEW_RECORD_ID) return children(null);
  if (!record || ('archivedAt' in record && record.archivedAt !== null)) {
    return <RecordUnavailableScreen />;
  }
  return <Fragment key={id}>{children(record)}</Fragment>;
}
