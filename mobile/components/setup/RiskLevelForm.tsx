import {
  getDefaultTriggersAction,
  riskLevelRowSchema,
  STANDARD_RISK_LEVELS,
} from '@fieldvouch/domain';
import type { RiskLevel, RiskLevelRow } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRecordId } from '@/hooks/useRecordId';
import { useServiceContext } from '@/hooks/useSession';
import { saveRiskLevel } from '@/services/setup/riskLevels';
import { FormCard } from '../forms/FormCard';
import { FormChipField } from '../forms/FormChipField';
import { FormScreen } from '../forms/FormScreen';
import { FormSwitchRow } from '../forms/FormSwitchRow';
import { FormTextField } from '../forms/FormTextField';
import { getRiskTone } from '../risks/RiskPill';
import { Banner } from '../ui/Banner';
import { createArchiveRemoval } from './archiveRemoval';

const SCORE_OPTIONS = STANDARD_RISK_LEVELS.map(({ score }) => ({
  value: score,
  label: String(score),
  tone: getRiskTone(score),
}));

export function RiskLevelForm({ riskLevel }: { riskLevel: RiskLevel | null }): ReactNode {
  const context = useServiceContext();
  const id = useRecordId(riskLevel?.id);
  const form = useForm<RiskLevelRow, unknown, RiskLevelRow>({
    resolver: zodResolver(riskLevelRowSchema),
    defaultValues: {
      id,
      label: riskLevel?.label ?? '',
      score: riskLevel?.score,
      triggersAction: riskLevel?.triggersAction ?? false,
    },
  });
  const { control } = form;
  const score = useWatch({ control, name: 'score' });

  return (
    <FormScreen
      title={riskLevel ? 'Edit risk level' : 'New risk level'}
      form={form}
      onSubmit={(row) => saveRiskLevel(context, row)}
      removal={
        riskLevel && createArchiveRemoval(context, 'risk_levels', { id, name: riskLevel.label })
      }
    >
      <FormCard>
        <FormTextField control={control} name="label" label="Risk level name" />
        <FormChipField
          control={control}
          name="score"
          label="Score"
          hint="1 is the lowest risk and 5 the highest."
          options={SCORE_OPTIONS}
          onValueChange={(newScore) =>
            form.setValue('triggersAction', getDefaultTriggersAction(newScore), {
              shouldDirty: true,
            })
          }
        />
        {riskLevel && score !== riskLevel.score && (
          <Banner
            tone="information"
            message="A new score archives this level and adds a new one. Past ratings keep the old score."
          />
        )}
        <FormSwitchRow
          control={control}
          name="triggersAction"
          label="Needs a remedial action"
          hint="The engineer must raise an action or say why none is needed."
        />
      </FormCard>
    </FormScreen>
  );
}
