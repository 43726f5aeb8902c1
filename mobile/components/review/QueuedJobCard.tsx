import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { formatRelativeDateTime } from '@/services/dateFormats';
import { describePhotoProgress } from '@/services/review/photoProgress';
import { findJobReview } from '@/services/review/jobReview';
import type { QueuedJob } from '@/services/review/reviewQueue';
import { JobStatusPill } from '../jobs/JobStatusPill';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';
import { ReviewFlags } from './ReviewFlags';

export function QueuedJobCard({ queuedJob, now }: { queuedJob: QueuedJob; now: Date }): ReactNode {
  const { job, siteName, taskTypeName, submitterName } = queuedJob;
  const review = useLiveQuery(findJobReview, job.id);
  const photoProgress = review && describePhotoProgress(review.photos);

  return (
    <Card onPress={() => router.navigate(`/review/${job.id}`)}>
      <Text variant="title">{siteName}</Text>
      <Text>{taskTypeName}</Text>
      {review ? <ReviewFlags review={review} /> : <JobStatusPill status={job.status} />}
      <IconText icon="person-outline">
        {submitterName}, {formatRelativeDateTime(job.submittedAt ?? job.updatedAt, now)}
      </IconText>
      {photoProgress !== null && <IconText icon="images-outline">{photoProgress}</IconText>}
      {review?.certificate && (
        <IconText icon="ribbon-outline">{review.certificate.number}</IconText>
      )}
    </Card>
  );
}
