import { useState } from 'react';

import type { AnnotatedWaypoint, WaypointFilter } from '@/db/repositories/waypoints';
import { useLanguage } from '@/hooks/use-language';
import type { Coordinates } from '@/lib/coordinates/coordinates';

import { useWaypointSearch } from './use-waypoints';

const PAGE_SIZE = 50;

export const waypointOrders = ['newest', 'nearest'] as const;

interface ListOptions {
  text: string;
  filter: WaypointFilter;
  order: (typeof waypointOrders)[number];
}

interface WaypointList {
  waypoints: AnnotatedWaypoint[];
  options: ListOptions;
  /** Also returns to the first page. */
  changeOptions(changes: Partial<ListOptions>): void;
  loadMore(): void;
}

export function useWaypointList(ownPosition: Coordinates | null): WaypointList {
  const language = useLanguage();
  const [options, setOptions] = useState<ListOptions>({ text: '', filter: 'all', order: 'newest' });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { text, filter, order } = options;
  const origin = order === 'nearest' ? ownPosition : null;
  const waypoints = useWaypointSearch({ text, filter, language, origin, limit });

  return {
    waypoints,
    options,
    changeOptions(changes) {
      setOptions({ ...options, ...changes });
      setLimit(PAGE_SIZE);
    },
    loadMore() {
      if (waypoints.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
