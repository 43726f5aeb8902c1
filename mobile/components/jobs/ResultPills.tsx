import { ASSET_RESULT_LABELS, STEP_RESULT_LABELS } from '@fieldvouch/domain';
import type { AssetResult, StepResult } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { Pill } from '../ui/Pill';
import type { Appearance } from '../ui/Pill';

export const STEP_RESULT_APPEARANCES: Record<StepResult, Appearance> = {
  pass: { tone: 'pass', icon: 'checkmark-circle-outline' },
  fail: { tone: 'fail', icon: 'close-circle-outline' },
  na: { tone: 'neutral', icon: 'remove-circle-outline' },
  recorded: { tone: 'information', icon: 'create-outline' },
  unanswered: { tone: 'warning', icon: 'ellipse-outline' },
};

export const ASSET_RESULT_APPEARANCES: Record<AssetResult, Appearance> = {
  checked: { tone: 'pass', icon: 'checkmark-circle-outline' },
  missing: { tone: 'warning', icon: 'help-circle-outline' },
  defective: { tone: 'fail', icon: 'close-circle-outline' },
};

export function StepResultPill({ result }: { result: StepResult }): ReactNode {
  return <Pill label={STEP_RESULT_LABELS[result]} {...STEP_RESULT_APPEARANCES[result]} />;
}

export function AssetResultPill({ result }: { result: AssetResult }): ReactNode {
  return <Pill label={ASSET_RESULT_LABELS[result]} {...ASSET_RESULT_APPEARANCES[result]} />;
}

/** Marks a finding that has neither a remedial action nor a "no action" note. */
export function ActionNeededPill(): ReactNode {
  return <Pill label="Action needed" tone="warning" icon="warning-outline" />;
}
