import type { MapCallout } from '@manager/components/map/map-overlays';
import { MapView } from '@manager/components/map/map-view';
import { Select, type SelectOption } from '@manager/components/ui/fields';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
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
  type MapMarker,
} from '@/lib/map/layer-data';
import { buildMarkers } from '@/lib/map/markers';

import { SelectionPanel } from './selection-panel';

interface MapFilter extends SelectOption {
  includesMarker: (marker: MapMarker) => boolean;
  includesTracks?: boolean;
}

const defaultFilter: MapFilter = {
  value: '',
  label: 'Everything',
  includesMarker: () => true,
  includesTracks: true,
};

const mapFilters: MapFilter[] = [
  defaultFilter,
  { value: 'live', label: 'Live victims', includesMarker: ({ hasLiveVictims }) => hasLiveVictims },
  {
    value: 'worksites',
    label: 'Worksites and forms',
    includesMarker: ({ kind }) => kind !== 'waypoint',
  },
  { value: 'waypoints', label: 'Waypoints', includesMarker: ({ kind }) => kind === 'waypoint' },
  { value: 'tracks', label: 'Tracks', includesMarker: () => false, includesTracks: true },
];

function listLiveCallouts(worksites: IncidentWorksite[]): MapCallout[] {
  return worksites.filter(hasLiveCount).flatMap((worksite) => {
    const { key, position, live, status, teamOnSite } = worksite;
    const team = status === 'inProgress' ? (teamOnSite ?? 'in progress') : 'no team';
    const detail = `${live?.value} live · ${team}`;
    return position ? [{ id: key, ...position, title: getWorksiteTitle(worksite), detail }] : [];
  });
}

function buildMapContent(snapshot: IncidentSnapshot, filter: MapFilter) {
  const { worksites, annotations } = snapshot;
  const allMarkers = buildMarkers({ ...snapshot, annotatedIds: annotations });
  // A later marker is drawn on top, and worksites come most urgent first.
  const markers = allMarkers.filter(filter.includesMarker).reverse();
  const tracks = filter.includesTracks ? snapshot.tracks : [];
  // The phone's emphasis on the user's own tracks suits every track here.
  const mapTracks = tracks.map(({ id, simplifiedLine }) => ({
    id,
    segments: simplifiedLine,
    isOwn: true,
  }));
  return {
    markers,
    layerData: { ...buildMarkerData(markers), tracks: buildTrackData(mapTracks) },
    bounds: computeOverviewBounds(allMarkers, snapshot.tracks),
    callouts: markers.some(({ kind }) => kind === 'worksite') ? listLiveCallouts(worksites) : [],
  };
}

interface OverviewMapProps {
  snapshot: IncidentSnapshot;
  highlightedWorksiteKey?: string;
}

export function OverviewMap({ snapshot, highlightedWorksiteKey }: OverviewMapProps) {
  const [references, setReferences] = useState<MapFeatureReference[]>([]);
  const parameters = useUrlParameters();
  const filter = mapFilters.find(({ value }) => value === parameters.get('map')) ?? defaultFilter;
  const { markers, layerData, bounds, callouts } = useMemo(
    () => buildMapContent(snapshot, filter),
    [snapshot, filter],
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
      calloutLayer={{ callouts, markers }}
      onPress={setReferences}
    >
      {bounds === null ? (
        <p className="pointer-events-none absolute inset-0 m-auto size-fit max-w-64 rounded-card border bg-surface p-4 text-center text-muted shadow-md">
          Worksites, waypoints and tracks appear on this map as they arrive.
        </p>
      ) : (
        <div className="absolute end-16 top-6 flex rounded-lg shadow-md [&_select]:border-border">
          <Select
            aria-label="Shown on the map"
            options={mapFilters}
            value={filter.value}
            onChange={(value) => parameters.update({ map: value })}
          />
        </div>
      )}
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
