import { formatCoordinates } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { getAssigneeName } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getUserName } from '@/services/actions/actionQueries';
import { formatDateTime } from '@/services/dateFormats';
import type { JobReview } from '@/services/review/jobReview';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';

export function VisitCard({ review: { job, site } }: { review: JobReview }): ReactNode {
  const assigneeName = useLiveQuery(getAssigneeName, job);
  const submitterName = useLiveQuery(getUserName, job.submittedBy);
  const approverName = useLiveQuery(getUserName, job.approvedBy);
  return (
    <Card>
      <IconText icon="business-outline">{site.customerName}</IconText>
      {site.address !== null && <IconText icon="map-outline">{site.address}</IconText>}
      <IconText icon="person-outline">Assigned to {assigneeName}</IconText>
      <IconText icon="time-outline">Due {formatDateTime(job.due)}</IconText>
      {job.startedAt !== null && (
        <IconText icon="play-outline">
          Started {formatDateTime(job.startedAt)}
          {'\n'}
          {formatCoordinates({ lat: job.startLat, lng: job.startLng })}
        </IconText>
      )}
      {job.submittedAt !== null && (
        <IconText icon="paper-plane-outline">
          Received from {submitterName}, {formatDateTime(job.submittedAt)}
        </IconText>
      )}
      {job.approvedAt !== null && (
        <IconText icon="checkmark-circle-outline">
          Approved by {approverName}, {formatDateTime(job.approvedAt)}
        </IconText>
      )}
    </Card>
  );
}
