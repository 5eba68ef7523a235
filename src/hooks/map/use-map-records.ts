import { useMemo } from 'react';

import type { FormRecord } from '@/db/schema/forms';
import type { Track } from '@/db/schema/tracks';
import type { Waypoint } from '@/db/schema/waypoints';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useWorksites } from '@/hooks/use-worksites';
import { getFeatureKey, type MapMarker, type MapTrack } from '@/lib/map/layer-data';
import { buildMarkers } from '@/lib/map/markers';
import type { Worksite } from '@/lib/worksites/types';

/** What the map draws, and the records behind it. */
export interface MapRecords {
  markers: MapMarker[];
  trackLines: MapTrack[];
  /** By `getFeatureKey`. */
  markersByKey: Map<string, MapMarker>;
  waypointsById: Map<string, Waypoint>;
  worksitesByKey: Map<string, Worksite>;
  formsById: Map<string, FormRecord>;
  tracksById: Map<string, Track>;
}

function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function useMapRecords(): MapRecords {
  const worksites = useWorksites();
  const waypoints = useLocalQuery({
    key: ['map', 'waypoints'],
    tables: ['waypoints'],
    read: (repositories) => repositories.waypoints.list(),
  });
  const forms = useLocalQuery({
    key: ['map', 'forms'],
    tables: ['forms'],
    read: (repositories) => repositories.forms.list(),
  });
  const annotatedIds = useLocalQuery({
    key: ['map', 'annotatedIds'],
    tables: ['annotations'],
    read: (repositories) => [...repositories.annotations.mapEffective().keys()],
  });
  const tracks = useLocalQuery({
    key: ['map', 'tracks'],
    tables: ['tracks'],
    read: (repositories) => repositories.tracks.list().filter(({ state }) => state !== 'recording'),
  });

  const markerRecords = useMemo(() => {
    const markers = buildMarkers({
      waypoints,
      worksites,
      forms,
      annotatedIds: new Set(annotatedIds),
    });
    return {
      markers,
      markersByKey: new Map(markers.map((marker) => [getFeatureKey(marker), marker])),
      waypointsById: indexById(waypoints),
      worksitesByKey: new Map(worksites.map((worksite) => [worksite.key, worksite])),
      formsById: indexById(forms),
    };
  }, [waypoints, worksites, forms, annotatedIds]);
  const trackRecords = useMemo(
    () => ({
      trackLines: tracks.map(({ id, simplifiedLine, authorId, accountId }) => ({
        id,
        segments: simplifiedLine,
        isOwn: authorId === accountId,
      })),
      tracksById: indexById(tracks),
    }),
    [tracks],
  );
  return useMemo(() => ({ ...markerRecords, ...trackRecords }), [markerRecords, trackRecords]);
}
