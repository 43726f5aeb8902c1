import type { Role } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';
import type { MyJobsFilter } from '@/services/jobs/myJobs';
import { ListEmptyState } from '../layout/ListEmptyState';
import type { EmptyStateProps } from '../ui/EmptyState';

const INSTRUCTIONS_BY_ROLE: Record<Role, Pick<EmptyStateProps, 'message' | 'action'>> = {
  engineer: {
    message:
      'Jobs appear here when a supervisor schedules them for you or your team. Pull down to check.',
  },
  supervisor: {
    message: 'Only jobs for you or your teams appear here. Assign jobs in Schedule.',
    action: { label: 'Open Schedule', onPress: () => router.navigate('/schedules') },
  },
  admin: {
    message:
      'Only jobs for you or your teams appear here. Add sites and task types in Setup, then assign jobs in Schedule.',
    action: { label: 'Open Setup', onPress: () => router.navigate('/setup') },
  },
};

interface Props {
  filter: MyJobsFilter;
  searchText: string;
}

export function MyJobsEmptyState({ filter, searchText }: Props): ReactNode {
  const { user } = useAccount();
  const statesByFilter: Record<MyJobsFilter, EmptyStateProps> = {
    open: {
      icon: 'clipboard-outline',
      title: 'No jobs assigned',
      ...INSTRUCTIONS_BY_ROLE[user.role],
    },
    done: {
      icon: 'checkmark-done-outline',
      title: 'No finished jobs',
      message: 'Jobs appear here once you submit them.',
    },
  };
  return <ListEmptyState pluralNoun="jobs" searchText={searchText} {...statesByFilter[filter]} />;
}
