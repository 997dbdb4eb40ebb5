import { useQuery } from '@tanstack/react-query';

export interface DeviceStatus<Status> {
  /** Undefined until first known. */
  status: Status | undefined;
  refresh(): void;
}

/** Something the user can change in the system's settings, so it is checked at each return to the app. */
export function useDeviceStatus<Status>(name: string, check: () => Promise<Status>): DeviceStatus<Status> {
  const { data, refetch } = useQuery({
    queryKey: ['device', name],
    queryFn: check,
    gcTime: Infinity,
    refetchOnWindowFocus: 'always',
  });
  return { status: data, refresh: () => void refetch() };
}
