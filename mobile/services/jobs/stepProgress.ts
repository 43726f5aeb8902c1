import type { StepOutcome } from '@fieldvouch/domain';

export interface StepProgress {
  answeredCount: number;
  stepCount: number;
}

export function calculateStepProgress(outcomes: StepOutcome[]): StepProgress {
  const answeredCount = outcomes.filter((outcome) => outcome.result !== 'unanswered').length;
  return { answeredCount, stepCount: outcomes.length };
}
