import { findPhotosBlockingApproval } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { JobReview } from '@/services/review/jobReview';
import { PublishButton } from '../certificates/PublishButton';
import { Button } from '../ui/Button';
import { IconText } from '../ui/IconText';
import { WrapRow } from '../ui/WrapRow';

function DecisionButtons({ review: { job, photos } }: { review: JobReview }): ReactNode {
  const isAwaitingPhotos = findPhotosBlockingApproval(job, photos).length > 0;
  return (
    <>
      {isAwaitingPhotos && (
        <IconText icon="images-outline">You can approve once the photos arrive.</IconText>
      )}
      <WrapRow>
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label="Return"
          onPress={() => router.navigate(`/review/${job.id}/return`)}
          style={styles.button}
        />
        <Button
          icon="checkmark-outline"
          label="Approve"
          isDisabled={isAwaitingPhotos}
          onPress={() => router.navigate(`/review/${job.id}/approve`)}
          style={styles.button}
        />
      </WrapRow>
    </>
  );
}

/** What a supervisor can do next with a job that is not published. */
export function ReviewFooter({ review }: { review: JobReview }): ReactNode {
  const { job } = review;
  if (job.status === 'submitted') return <DecisionButtons review={review} />;
  if (job.status === 'approved') return <PublishButton job={job} />;
  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label="Move or reassign"
      onPress={() => router.navigate(`/schedules/jobs/${job.id}`)}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, alignSelf: 'stretch' } });
