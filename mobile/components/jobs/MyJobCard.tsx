import { formatPercentage } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import type { MyJob } from '@/services/jobs/myJobs';
import { IconText } from '../ui/IconText';
import { JobCard } from './JobCard';
import { StepProgressBar } from './StepProgressBar';

export function MyJobCard({ myJob, now }: { myJob: MyJob; now: Date }): ReactNode {
  const { job, siteName, taskTypeName, progress } = myJob;
  return (
    <JobCard
      job={job}
      siteName={siteName}
      taskTypeName={taskTypeName}
      now={now}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    >
      {progress && <StepProgressBar progress={progress} />}
      {job.returnReason !== null && (
        <IconText icon="chatbox-outline" color={tones.warning.foreground} numberOfLines={3}>
          {job.returnReason}
        </IconText>
      )}
      {job.score !== null && job.returnReason === null && (
        <IconText icon="speedometer-outline">Score {formatPercentage(job.score)}</IconText>
      )}
    </JobCard>
  );
}
