import { formatFilterNames, UNSET_FILTER_LABELS } from '@fieldvouch/domain';
import type { ReportFilters } from '@fieldvouch/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import {
  findFilterError,
  formatDateRange,
  selectFilterChoices,
} from '@/services/reports/reportFilters';
import { createOption, createSiteOptions } from '../forms/choiceOptions';
import { Card } from '../ui/Card';
import { ChoiceField } from '../ui/ChoiceField';
import type { ChoiceOption } from '../ui/ChoiceField';
import { DateField } from '../ui/DateField';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  filters: ReportFilters;
  onChange: (changedFilters: Partial<ReportFilters>) => void;
}

function findLabel(options: ChoiceOption[], id: string | null): string | null {
  return options.find((option) => option.value === id)?.label ?? null;
}

/** States the filters, and expands to their fields so that the figures stay on the first screen. */
export function ReportFilterCard({ filters, onChange }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const siteOptions = createSiteOptions(useLiveQuery(selectFilterChoices<'sites'>, 'sites'));
  const teamOptions = useLiveQuery(selectFilterChoices, 'teams').map(createOption);
  const taskTypeOptions = useLiveQuery(selectFilterChoices, 'task_types').map(createOption);
  const error = findFilterError(filters);

  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.summary}>
          <Text variant="label" color={colors.primaryText}>
            Filters
          </Text>
          <Text variant="strong">{formatDateRange(filters)}</Text>
          <Text variant="secondary" numberOfLines={3}>
            {formatFilterNames({
              site: findLabel(siteOptions, filters.siteId),
              team: findLabel(teamOptions, filters.teamId),
              taskType: findLabel(taskTypeOptions, filters.taskTypeId),
            })}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'} />
      </Touchable>
      {isExpanded && (
        <>
          <DateField
            label="From"
            value={filters.from}
            onChange={(from) => onChange({ from })}
            errorMessage={error?.fieldName === 'from' ? error.message : null}
          />
          <DateField
            label="To"
            value={filters.to}
            onChange={(to) => onChange({ to })}
            errorMessage={error?.fieldName === 'to' ? error.message : null}
          />
          <ChoiceField
            label="Site"
            options={[{ value: '', label: UNSET_FILTER_LABELS.site }, ...siteOptions]}
            value={filters.siteId ?? ''}
            onChange={(siteId) => onChange({ siteId: siteId || null })}
          />
          <ChoiceField
            label="Team"
            hint="Jobs assigned to the team, not to one of its engineers."
            options={[{ value: '', label: UNSET_FILTER_LABELS.team }, ...teamOptions]}
            value={filters.teamId ?? ''}
            onChange={(teamId) => onChange({ teamId: teamId || null })}
          />
          <ChoiceField
            label="Task type"
            options={[{ value: '', label: UNSET_FILTER_LABELS.taskType }, ...taskTypeOptions]}
            value={filters.taskTypeId ?? ''}
            onChange={(taskTypeId) => onChange({ taskTypeId: taskTypeId || null })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, gap: spacing.xs },
});
