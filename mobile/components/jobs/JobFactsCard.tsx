import { formatCoordinates, formatPercentage, isJobOpen } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useNow } from '@/hooks/useNow';
import { formatRelativeDateTime } from '@/services/dateFormats';
import { AssigneeText } from '../schedules/AssigneeText';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { JobDueText } from './JobDueText';
import { JobStatusPill } from './JobStatusPill';

export function JobFactsCard({
  details: { job, site, taskType },
}: {
  details: JobDetails;
}): ReactNode {
  const now = useNow();
  const isSignedOff = !isJobOpen(job);

  return (
    <Card>
      <Text variant="prompt" role="heading">
        {site.name}
      </Text>
      <Text variant="strong">{taskType.name}</Text>
      <WrapRow>
        <JobStatusPill status={job.status} />
        {isSignedOff && job.noLocation && (
          <Pill label="No location" tone="warning" icon="location-outline" />
        )}
      </WrapRow>
      <JobDueText job={job} now={now} />
      <IconText icon="business-outline">{site.customerName}</IconText>
      {site.address !== null && <IconText icon="map-outline">{site.address}</IconText>}
      <AssigneeText assignment={job} />
      {job.startedAt !== null && (
        <IconText icon="play-outline">
          Started {formatRelativeDateTime(job.startedAt, now)}
          {'\n'}
          {formatCoordinates({ lat: job.startLat, lng: job.startLng })}
        </IconText>
      )}
      {isSignedOff && job.score !== null && (
        <IconText icon="speedometer-outline">Score {formatPercentage(job.score)}</IconText>
      )}
    </Card>
  );
}
