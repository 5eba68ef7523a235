import type { MapCallout } from '@manager/components/map/map-overlays';
import { MapView } from '@manager/components/map/map-view';
import type { IncidentSnapshot, IncidentWorksite } from '@manager/lib/incident-snapshot';
import { computeOverviewBounds } from '@manager/lib/map-data';
import { getWorksiteTitle, hasLiveCount } from '@manager/lib/worksite-text';
import { useMemo, useState } from 'react';

import {
  buildMarkerData,
  buildSelectionData,
  buildTrackData,
  getFeatureKey,
  type MapFeatureReference,
} from '@/lib/map/layer-data';
import { buildMarkers } from '@/lib/map/markers';

import { SelectionPanel } from './selection-panel';

function listLiveCallouts(worksites: IncidentWorksite[]): MapCallout[] {
  return worksites.filter(hasLiveCount).flatMap((worksite) => {
    const { key, position, live, status, teamOnSite } = worksite;
    const team = status === 'inProgress' ? (teamOnSite ?? 'in progress') : 'no team';
    const detail = `${live?.value} live · ${team}`;
    return position ? [{ id: key, ...position, title: getWorksiteTitle(worksite), detail }] : [];
  });
}

function buildMapContent(snapshot: IncidentSnapshot) {
  const { tracks, worksites, annotations } = snapshot;
  const markers = buildMarkers({ ...snapshot, annotatedIds: annotations });
  // The phone's emphasis on the user's own tracks suits every track here.
  const mapTracks = tracks.map(({ id, simplifiedLine }) => ({
    id,
    segments: simplifiedLine,
    isOwn: true,
  }));
  return {
    markers,
    layerData: { ...buildMarkerData(markers), tracks: buildTrackData(mapTracks) },
    bounds: computeOverviewBounds(markers, tracks),
    callouts: listLiveCallouts(worksites),
  };
}

interface OverviewMapProps {
  snapshot: IncidentSnapshot;
  highlightedWorksiteKey?: string;
}

export function OverviewMap({ snapshot, highlightedWorksiteKey }: OverviewMapProps) {
  const [references, setReferences] = useState<MapFeatureReference[]>([]);
  const { markers, layerData, bounds, callouts } = useMemo(
    () => buildMapContent(snapshot),
    [snapshot],
  );
  const selectedReference: MapFeatureReference | undefined = highlightedWorksiteKey
    ? { kind: 'worksite', id: highlightedWorksiteKey }
    : references[0];
  const selectedKey = selectedReference && getFeatureKey(selectedReference);
  const selection = useMemo(
    () => buildSelectionData(markers.find((item) => getFeatureKey(item) === selectedKey) ?? null),
    [markers, selectedKey],
  );

  return (
    <MapView
      className="min-h-[26rem] lg:order-first"
      layerData={{ ...layerData, selection }}
      bounds={bounds}
      callouts={callouts}
      onPress={setReferences}
    >
      {bounds === null ? (
        <p className="pointer-events-none absolute inset-0 m-auto size-fit max-w-64 rounded-card border bg-surface p-4 text-center text-muted shadow-md">
          Worksites, waypoints and tracks appear on this map as they arrive.
        </p>
      ) : null}
      {references.length > 0 ? (
        <SelectionPanel
          snapshot={snapshot}
          references={references}
          onClose={() => setReferences([])}
        />
      ) : null}
    </MapView>
  );
}
