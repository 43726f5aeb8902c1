import { formatCount, formatPercentage, TIMELINESS_LABELS } from '@fieldvouch/domain';
import type { ReportJob, Timeliness } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { JobCard } from '../jobs/JobCard';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { WrapRow } from '../ui/WrapRow';

const TIMELINESS_TONES: Record<Timeliness, Tone> = {
  on_time: 'pass',
  late: 'warning',
  not_due: 'neutral',
};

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
        <Pill
          label={TIMELINESS_LABELS[timeliness]}
          tone={TIMELINESS_TONES[timeliness]}
          icon="time-outline"
        />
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
