import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CalendarFeed } from '@/api/types';
import { useToast } from '@/components/use-toast';
import { useHome } from '@/state/hooks/use-home';
import { useApi } from '@/state/hooks/use-session';

const FEED_PATH = '/homes/{homeId}/calendar-feed';

export interface CalendarFeedRequests {
  feed: UseQueryResult<CalendarFeed>;
  /** Replaces the current address, if there is one. */
  createFeed: UseMutationResult<CalendarFeed, unknown, void>;
  revokeFeed: UseMutationResult<undefined, unknown, void>;
}

/** A failed mutation shows as a toast. */
export function useCalendarFeed(): CalendarFeedRequests {
  const api = useApi();
  const queryClient = useQueryClient();
  const toast = useToast();
  const homeId = useHome().id;
  const queryKey = ['calendarFeed', homeId];
  const options = { params: { path: { homeId } } };

  const feed = useQuery({
    queryKey,
    queryFn: () => api.sendRequest((client) => client.GET(FEED_PATH, options)),
  });
  const createFeed = useMutation({
    mutationFn: () =>
      api.sendRequest((client) => client.POST(FEED_PATH, options)),
    onSuccess: (newFeed) => queryClient.setQueryData(queryKey, newFeed),
    onError: toast.showError,
  });
  const revokeFeed = useMutation({
    mutationFn: () =>
      api.sendRequest((client) => client.DELETE(FEED_PATH, options)),
    onSuccess: () => queryClient.setQueryData(queryKey, { url: null }),
    onError: toast.showError,
  });
  return { feed, createFeed, revokeFeed };
}
