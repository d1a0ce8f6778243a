import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Membership } from '@/api/types';
import { useHomeActions } from '@/state/hooks/use-homes';
import { useApi } from '@/state/hooks/use-session';

const MEMBERSHIP_QUERY_KEY = ['membership'];

export function useMembership(): UseQueryResult<Membership> {
  const api = useApi();
  return useQuery({
    queryKey: MEMBERSHIP_QUERY_KEY,
    queryFn: () => api.sendRequest((client) => client.GET('/me/membership')),
  });
}

/** Returns a function that stores the membership with which a route responded. */
export function useStoreMembership(): (membership: Membership) => void {
  const queryClient = useQueryClient();
  const { refreshHomes } = useHomeActions();

  return (membership) => {
    // A load that began before the change must not overwrite it.
    void queryClient.cancelQueries(
      { queryKey: MEMBERSHIP_QUERY_KEY },
      { revert: false },
    );
    queryClient.setQueryData(MEMBERSHIP_QUERY_KEY, membership);
    // The open home hears of the change through its socket; the others need a reload.
    void refreshHomes();
  };
}
