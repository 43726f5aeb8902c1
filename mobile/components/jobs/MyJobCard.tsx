import { formatPercentage } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { MyJob } from '@/services/jobs/myJobs';
import { Banner } from '../ui/Banner';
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
      {job.returnReason !== null && <Banner tone="warning" message={job.returnReason} />}
      {job.score !== null && job.returnReason === null && (
        <IconText icon="speedometer-outline">Score {formatPercentage(job.score)}</IconText>
      )}
    </JobCard>
  );
}
