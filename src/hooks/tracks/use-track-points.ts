import { useQuery } from '@tanstack/react-query';

import type { Track, TrackPoint } from '@/db/schema/tracks';
import { yieldToEventLoop } from '@/services/yield-to-event-loop';
import { useIsOnline } from '@/stores/sync-store';
import { useServices } from '@/stores/use-services';

interface TrackPoints {
  /** Null until they have been read, or fetched for a track from another phone. */
  points: TrackPoint[] | null;
  hasFailed: boolean;
  retry(): void;
}

export function useTrackPoints(track: Track): TrackPoints {
  const { repositories, teamSync } = useServices();
  const isOnline = useIsOnline();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['trackPoints', track.accountId, track.id],
    async queryFn() {
      await teamSync.fetchTrackPoints(track.id);
      // The screen shows the simplified line before a long track is read.
      await yieldToEventLoop();
      return repositories.tracks.listPoints(track);
    },
    // A failed fetch runs again as soon as the server is back.
    enabled: ({ state }) => isOnline || state.status !== 'error',
    // The points of a finished track never change.
    staleTime: Infinity,
    gcTime: 0,
  });
  return { points: data ?? null, hasFailed: isError && !isFetching, retry: () => void refetch() };
}
