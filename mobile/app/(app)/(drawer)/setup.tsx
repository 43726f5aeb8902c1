import type { ReactNode } from 'react';
import { ScrollScreen } from '@/components/layout/Screen';
import { SetupTile, SetupTileGrid } from '@/components/setup/SetupTile';
import { Banner } from '@/components/ui/Banner';
import {
  selectActiveSites,
  selectActiveTaskTypes,
  selectActiveTeams,
  selectActiveUsers,
  selectRiskLevelChoices,
} from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export default function SetupScreen(): ReactNode {
  const taskTypeCount = useLiveQuery(selectActiveTaskTypes).length;
  const siteCount = useLiveQuery(selectActiveSites).length;
  const riskLevelCount = useLiveQuery(selectRiskLevelChoices).length;
  const teamCount = useLiveQuery(selectActiveTeams).length;
  const userCount = useLiveQuery(selectActiveUsers).length;

  return (
    <ScrollScreen title="Setup">
      {(taskTypeCount === 0 || siteCount === 0) && (
        <Banner
          tone="information"
          title="Getting started"
          message="Add a task type, a site, your engineers and risk levels. Then plan the first job in Schedule."
        />
      )}
      <SetupTileGrid>
        <SetupTile
          label="Task types"
          icon="list-outline"
          recordCount={taskTypeCount}
          path="/setup/task-types"
        />
        <SetupTile
          label="Sites"
          icon="business-outline"
          recordCount={siteCount}
          path="/setup/sites"
        />
        <SetupTile
          label="Users"
          icon="person-outline"
          recordCount={userCount}
          path="/setup/users"
        />
        <SetupTile
          label="Teams"
          icon="people-outline"
          recordCount={teamCount}
          path="/setup/teams"
        />
        <SetupTile
          label="Risk levels"
          icon="warning-outline"
          recordCount={riskLevelCount}
          path="/setup/risk-levels"
        />
      </SetupTileGrid>
    </ScrollScreen>
  );
}
