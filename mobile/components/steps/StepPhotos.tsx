import type { Job, StepOutcome } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useServiceContext } from '@/hooks/useSession';
import { addStepPhoto, canDeleteStepPhoto, deleteStepPhoto } from '@/services/jobs/stepPhotos';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotoGrid } from '../photos/PhotoGrid';

export function StepPhotos({ job, outcome }: { job: Job; outcome: StepOutcome }): ReactNode {
  const context = useServiceContext();
  const stepReference = { jobId: job.id, stepId: outcome.step.id };
  return (
    <>
      <PhotoGrid
        photos={outcome.photos}
        canDelete={(photo) => canDeleteStepPhoto(context.userId, job, photo)}
        onDelete={(photo) => deleteStepPhoto(context, photo)}
      />
      <AddPhotoButton onCapture={(photo) => addStepPhoto(context, stepReference, photo)} />
    </>
  );
}
