import { countReadingsNotTaken, formatCount, formatPercentage } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobReview } from '@/services/review/jobReview';
import { JobStatusPill } from '../jobs/JobStatusPill';
import { STEP_RESULT_APPEARANCES } from '../jobs/ResultPills';
import { RiskPill } from '../risks/RiskPill';
import { Pill } from '../ui/Pill';
import { WrapRow } from '../ui/WrapRow';

/** The job's status and score, and a pill for each thing that a reviewer should look into. */
export function ReviewFlags({ review }: { review: JobReview }): ReactNode {
  const { job, outcomes, findings } = review;
  const highestRiskLevel = findings[0]?.riskLevel;
  const failedStepCount = outcomes.filter(({ result }) => result === 'fail').length;
  const assetFindingCount = findings.filter(({ kind }) => kind === 'asset').length;
  const notTakenCount = countReadingsNotTaken(outcomes);

  return (
    <WrapRow>
      <JobStatusPill status={job.status} />
      {job.score !== null && job.status !== 'in_progress' && (
        <Pill
          label={`Score ${formatPercentage(job.score)}`}
          tone="neutral"
          icon="speedometer-outline"
        />
      )}
      {failedStepCount > 0 && (
        <Pill
          label={formatCount(failedStepCount, 'failed step')}
          {...STEP_RESULT_APPEARANCES.fail}
        />
      )}
      {highestRiskLevel?.triggersAction && <RiskPill riskLevel={highestRiskLevel} />}
      {assetFindingCount > 0 && (
        <Pill
          label={formatCount(assetFindingCount, 'asset problem')}
          tone="fail"
          icon="cube-outline"
        />
      )}
      {notTakenCount > 0 && (
        <Pill
          label={`${formatCount(notTakenCount, 'reading')} not taken`}
          tone="warning"
          icon="remove-circle-outline"
        />
      )}
      {job.noLocation && <Pill label="No location" tone="warning" icon="location-outline" />}
    </WrapRow>
  );
}
