import type { Waypoint } from '@/db/schema/waypoints';
import { useLocalQuery } from '@/hooks/use-local-query';

/** The waypoints that a track's author marked while recording it, so far if it is still running. */
export function useTrackWaypoints(trackId: string): Waypoint[] {
  return useLocalQuery({
    key: ['waypoints', 'duringTrack', trackId],
    tables: ['waypoints'],
    read({ tracks }) {
      const track = tracks.get(trackId);
      return track ? tracks.listWaypointsDuring(track) : [];
    },
  });
}
