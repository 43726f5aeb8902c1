import { formatCount, formatPercentage, TIMELINESS_LABELS } from '@fieldvouch/domain';
import type { ReportJob } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { JobCard } from '../jobs/JobCard';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { WrapRow } from '../ui/WrapRow';

export function ReportJobCard({ job, now }: { job: ReportJob; now: Date }): ReactNode {
  const { timeliness, score, openActionCount } = job;
  return (
    <JobCard
      job={job}
      siteName={job.siteName}
      taskTypeName={job.taskTypeName}
      now={now}
      onPress={() => router.navigate(`/review/${job.id}`)}
    >
      <IconText icon="person-outline">{job.assigneeName}</IconText>
      <WrapRow>
        {timeliness !== 'not_due' && (
          <Pill
            label={TIMELINESS_LABELS[timeliness]}
            tone={timeliness === 'late' ? 'warning' : 'pass'}
            icon="time-outline"
          />
        )}
        {score !== null && (
          <Pill
            label={`Score ${formatPercentage(score)}`}
            tone="neutral"
            icon="speedometer-outline"
          />
        )}
        {openActionCount > 0 && (
          <Pill
            label={formatCount(openActionCount, 'open action')}
            tone="warning"
            icon="construct-outline"
          />
        )}
      </WrapRow>
    </JobCard>
  );
}
