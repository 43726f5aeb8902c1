import type { ArchivableTable } from '@fieldvouch/domain';
import type { ServiceContext } from '@/services/context';
import { describeDependants } from '@/services/setup/dependants';
import { archiveRecord } from '@/services/setup/setupChanges';
import type { Removal } from '../forms/RemovalButton';

const RECORD_NOUNS: Record<ArchivableTable, string> = {
  assets: 'asset',
  risk_levels: 'risk level',
  sites: 'site',
  task_types: 'task type',
  teams: 'team',
};

const ARCHIVE_MESSAGE =
  'It can no longer be chosen, and past records keep it. This cannot be undone.';

export function createArchiveRemoval(
  context: ServiceContext,
  table: ArchivableTable,
  { id, name }: { id: string; name: string },
): Removal {
  return {
    label: `Archive ${RECORD_NOUNS[table]}`,
    createConfirmation: () => ({
      title: `Archive ${name}?`,
      message:
        table === 'assets' || table === 'risk_levels'
          ? ARCHIVE_MESSAGE
          : `${ARCHIVE_MESSAGE}\n\n${describeDependants(context, table, id)}`,
      confirmLabel: 'Archive',
    }),
    removeRecord: () => archiveRecord(context, table, id),
  };
}
