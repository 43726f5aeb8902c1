import { countReadingsNotTaken, formatCount } from '@fieldvouch/domain';
import type { RemedialAction, RiskLevel, StepOutcome } from '@fieldvouch/domain';
import type { Tone } from '../pdf/theme';
import type { InspectedAsset } from './inspectedAssets';

/** `recorded` is an inspection with no findings in which no step could pass or fail. */
export type Verdict = 'failed' | 'needs_attention' | 'passed' | 'recorded';

export const VERDICT_APPEARANCES: Record<Verdict, { label: string; symbol: string; tone: Tone }> = {
  failed: { label: 'Failed', symbol: '✕', tone: 'fail' },
  needs_attention: { label: 'Needs attention', symbol: '!', tone: 'warning' },
  passed: { label: 'Passed', symbol: '✓', tone: 'pass' },
  recorded: { label: 'Recorded', symbol: 'i', tone: 'neutral' },
};

export interface InspectionResults {
  stepOutcomes: StepOutcome[];
  assets: InspectedAsset[];
  actions: RemedialAction[];
  riskLevelsById: Map<string, RiskLevel>;
}

export interface ResultCounts {
  passCount: number;
  failCount: number;
  unansweredCount: number;
  readingNotTakenCount: number;
  highRiskCount: number;
  openActionCount: number;
  closedActionCount: number;
  defectiveAssetCount: number;
  missingAssetCount: number;
  uncheckedAssetCount: number;
}

export interface Outcome {
  verdict: Verdict;
  /** For example "2 checks failed, 2 actions open". */
  summary: string;
  counts: ResultCounts;
}

function countResults({
  stepOutcomes,
  assets,
  actions,
  riskLevelsById,
}: InspectionResults): ResultCounts {
  return {
    passCount: stepOutcomes.filter(({ result }) => result === 'pass').length,
    failCount: stepOutcomes.filter(({ result }) => result === 'fail').length,
    unansweredCount: stepOutcomes.filter(({ result }) => result === 'unanswered').length,
    readingNotTakenCount: countReadingsNotTaken(stepOutcomes),
    highRiskCount: stepOutcomes.filter(
      ({ answer }) => answer?.riskLevelId && riskLevelsById.get(answer.riskLevelId)?.triggersAction,
    ).length,
    openActionCount: actions.filter(({ status }) => status === 'open').length,
    closedActionCount: actions.filter(({ status }) => status === 'closed').length,
    defectiveAssetCount: assets.filter(({ check }) => check?.result === 'defective').length,
    missingAssetCount: assets.filter(({ check }) => check?.result === 'missing').length,
    uncheckedAssetCount: assets.filter(({ check }) => check === null).length,
  };
}

/** Closing an action does not turn a failure into a pass: only a new inspection does. */
function getVerdict(counts: ResultCounts): Verdict {
  if (counts.failCount + counts.defectiveAssetCount + counts.missingAssetCount > 0) return 'failed';
  if (counts.openActionCount + counts.highRiskCount > 0) return 'needs_attention';
  if (counts.readingNotTakenCount + counts.uncheckedAssetCount > 0) return 'needs_attention';
  return counts.passCount > 0 ? 'passed' : 'recorded';
}

function formatSummary(counts: ResultCounts, verdict: Verdict): string {
  const findings: [count: number, noun: string, state: string][] = [
    [verdict === 'passed' ? counts.passCount : 0, 'check', 'passed'],
    [counts.failCount, 'check', 'failed'],
    [counts.openActionCount, 'action', 'open'],
    [counts.defectiveAssetCount, 'asset', 'defective'],
    [counts.missingAssetCount, 'asset', 'missing'],
    [counts.readingNotTakenCount, 'reading', 'not taken'],
    [counts.highRiskCount, 'high risk', 'found'],
    [counts.closedActionCount, 'action', 'closed'],
    [counts.uncheckedAssetCount, 'asset', 'not checked'],
    [counts.unansweredCount, 'optional step', 'not answered'],
  ];
  const phrases = findings
    .filter(([count]) => count > 0)
    .map(([count, noun, state]) => `${formatCount(count, noun)} ${state}`);
  return (verdict === 'recorded' ? ['No checks were scored', ...phrases] : phrases).join(', ');
}

export function evaluateOutcome(results: InspectionResults): Outcome {
  const counts = countResults(results);
  const verdict = getVerdict(counts);
  return { verdict, summary: formatSummary(counts, verdict), counts };
}
