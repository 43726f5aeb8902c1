import type { Job, StepOutcome } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useServiceContext } from '@/hooks/useSession';
import { addStepPhoto, canDeleteJobPhoto, deleteJobPhoto } from '@/services/jobs/jobPhotos';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotoGrid } from '../photos/PhotoGrid';

export function StepPhotos({ job, outcome }: { job: Job; outcome: StepOutcome }): ReactNode {
  const context = useServiceContext();
  const stepReference = { jobId: job.id, stepId: outcome.step.id };
  return (
    <>
      <PhotoGrid
        photos={outcome.photos}
        canDelete={(photo) => canDeleteJobPhoto(context.userId, job, photo)}
        onDelete={(photo) => deleteJobPhoto(context, photo)}
      />
      <AddPhotoButton
        variant={outcome.step.answerKind === 'photo' ? 'large' : 'standard'}
        onCapture={(photo) => addStepPhoto(context, stepReference, photo)}
      />
    </>
  );
}
