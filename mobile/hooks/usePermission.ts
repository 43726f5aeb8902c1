import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionStatus } from '@/adapters/types/permissions';
import { useAdapters } from './useRuntime';

export interface Permission {
  /** Undefined until the first read. It is read again when the app returns from Settings. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Every caller for one `adapterName` shares the same status. */
export function usePermission(adapterName: 'camera' | 'location' | 'notifications'): Permission {
  const adapter = useAdapters()[adapterName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', adapterName];
  const { data: status } = useQuery({ queryKey, queryFn: () => adapter.getPermission() });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await adapter.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
