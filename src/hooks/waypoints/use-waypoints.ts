import type { AnnotatedWaypoint, WaypointQuery } from '@/db/repositories/waypoints';
import { useLocalQuery } from '@/hooks/use-local-query';
import {
  findUnsavedEntry,
  listUnsavedNewEntries,
  type UnsavedEntry,
} from '@/services/waypoints/unsaved-entries';
import { listRecentIconIds } from '@/services/waypoints/waypoint-actions';

export function useWaypoint(waypointId: string): AnnotatedWaypoint | null {
  return useLocalQuery({
    key: ['waypoints', 'one', waypointId],
    tables: ['waypoints', 'annotations'],
    read: ({ waypoints }) => waypoints.getAnnotated(waypointId),
  });
}

export function useWaypointSearch(query: WaypointQuery): AnnotatedWaypoint[] {
  return useLocalQuery({
    key: ['waypoints', 'search', query],
    tables: ['waypoints', 'annotations'],
    read: ({ waypoints }) => waypoints.search(query),
  });
}

export function useUnqueuedWaypointIds(): string[] {
  return useLocalQuery({
    key: ['waypoints', 'unqueued'],
    tables: ['waypoints'],
    read: ({ waypoints }) => waypoints.listUnqueuedIds(),
  });
}

export function useUnsavedNewEntries(): UnsavedEntry[] {
  return useLocalQuery({
    key: ['waypoints', 'unsaved'],
    tables: ['preferences', 'waypoints'],
    read: listUnsavedNewEntries,
  });
}

export function useUnsavedEntry(waypointId: string): UnsavedEntry | null {
  return useLocalQuery({
    key: ['waypoints', 'unsaved', waypointId],
    tables: ['preferences'],
    read: (repositories) => findUnsavedEntry(repositories, waypointId),
  });
}

export function useRecentIconIds(): string[] {
  return useLocalQuery({
    key: ['waypoints', 'recentIcons'],
    tables: ['preferences'],
    read: listRecentIconIds,
  });
}
