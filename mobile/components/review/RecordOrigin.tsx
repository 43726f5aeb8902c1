import { formatCoordinates } from '@fieldvouch/domain';
import type { Coordinates } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getUserName } from '@/services/actions/actionQueries';
import { formatDateTime } from '@/services/dateFormats';
import { IconText } from '../ui/IconText';

interface Props {
  record: Coordinates & { authorId: string };
  recordedAt: string;
}

/** Who recorded something, when and where. */
export function RecordOrigin({ record, recordedAt }: Props): ReactNode {
  const authorName = useLiveQuery(getUserName, record.authorId);
  return (
    <>
      <IconText icon="person-outline">
        {authorName}, {formatDateTime(recordedAt)}
      </IconText>
      <IconText icon="location-outline">{formatCoordinates(record)}</IconText>
    </>
  );
}
