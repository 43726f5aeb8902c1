import type { ReportFilters } from '@fieldvouch/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ExportButtons } from '@/components/reports/ExportButtons';
import { RecentActivity } from '@/components/reports/RecentActivity';
import { ReportOverview } from '@/components/reports/ReportOverview';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useRecentActivity } from '@/hooks/useRecentActivity';
import { useReport } from '@/hooks/useReport';
import { findLastReportSummary } from '@/services/reports/fetchReport';
import { createDefaultFilters } from '@/services/reports/reportFilters';

type Section = 'overview' | 'activity';

const SECTION_OPTIONS: { value: Section; label: string }[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'activity', label: 'Recent activity' },
];

export default function ReportsScreen(): ReactNode {
  const [section, setSection] = useState<Section>('overview');
  const lastSummary = useLiveQuery(findLastReportSummary);
  // Has no dates until the user chooses them, so that the default range always ends today.
  const [chosenFilters, setChosenFilters] = useState<Partial<ReportFilters>>({
    siteId: lastSummary?.filters.siteId ?? null,
    teamId: lastSummary?.filters.teamId ?? null,
    taskTypeId: lastSummary?.filters.taskTypeId ?? null,
  });
  const now = useNow();
  const filters = { ...createDefaultFilters(now), ...chosenFilters };
  const reportState = useReport(filters);
  // Runs in both sections: new activity starts a sync, which reloads the report.
  const activityQuery = useRecentActivity();

  const sectionChips = (
    <ChipGroup label="Show" options={SECTION_OPTIONS} value={section} onChange={setSection} />
  );
  if (section === 'activity') {
    return (
      <Screen title="Reports">
        <RecentActivity header={sectionChips} query={activityQuery} />
      </Screen>
    );
  }
  return (
    <Screen title="Reports" footer={<ExportButtons reportState={reportState} />}>
      <ReportOverview
        header={sectionChips}
        filters={filters}
        onFiltersChange={(changedFilters) =>
          setChosenFilters({ ...chosenFilters, ...changedFilters })
        }
        reportState={reportState}
        now={now}
      />
    </Screen>
  );
}
