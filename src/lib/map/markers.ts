import { areCoordinatesInRange, type Coordinates } from '@/lib/coordinates/coordinates';
import { isPosition, readRows } from '@/lib/forms/answer-checks';
import { hasLiveVictims } from '@/lib/forms/live-victims';
import { getIcon } from '@/lib/icons/catalog';
import {
  formSymbolName,
  getTriageSymbolName,
  getWaypointSymbolName,
} from '@/lib/icons/map-symbols';
import type { Worksite } from '@/lib/worksites/types';

import type { MapMarker } from './layer-data';

interface MappedWaypoint extends Coordinates {
  id: string;
  iconId: string;
}

interface MappedForm {
  id: string;
  values: Readonly<Record<string, unknown>>;
  state?: string;
}

/** The records of one incident. A phone row and a manager record both fit. */
export interface MappedRecords {
  waypoints: readonly MappedWaypoint[];
  worksites: readonly Worksite[];
  forms: readonly MappedForm[];
  /** Holds the id of each record that is resolved, a duplicate or void. */
  annotatedIds: { has(recordId: string): boolean };
}

function createWaypointMarker(waypoint: MappedWaypoint, isResolved: boolean): MapMarker {
  const { id, iconId, lat, lon } = waypoint;
  return {
    kind: 'waypoint',
    id,
    lat,
    lon,
    symbolId: getWaypointSymbolName(iconId),
    hasLiveVictims: !isResolved && getIcon(iconId).isLiveVictim,
    isDimmed: isResolved,
  };
}

function createWorksiteMarker(worksite: Worksite, { lat, lon }: Coordinates): MapMarker {
  const { key, category, rankCategory, live, isClosed } = worksite;
  const isRescueOpen = !isClosed && (rankCategory === 'A' || rankCategory === 'B');
  const hasLiveCount = (live?.value ?? 0) > 0;
  return {
    kind: 'worksite',
    id: key,
    lat,
    lon,
    symbolId: getTriageSymbolName(category),
    hasLiveVictims: isRescueOpen || hasLiveCount,
    isDimmed: isClosed && !hasLiveCount,
  };
}

/** Returns the form's own marker, and one for each possible worksite of a sector assessment. */
function createFormMarkers(form: MappedForm, isExcluded: boolean): MapMarker[] {
  const { id, values, state } = form;
  const parts = [
    { position: values.position, values, rowIndex: undefined },
    ...readRows(values.worksites).map((row, rowIndex) => ({
      position: row.position,
      values: { worksites: [row] },
      rowIndex,
    })),
  ];
  return parts.flatMap(({ position, values: partValues, rowIndex }): MapMarker[] => {
    if (!isPosition(position) || !areCoordinatesInRange(position)) return [];
    return [
      {
        kind: 'form',
        id,
        rowIndex,
        lat: position.lat,
        lon: position.lon,
        symbolId: formSymbolName,
        hasLiveVictims: !isExcluded && hasLiveVictims(partValues),
        isDimmed: isExcluded || state === 'draft',
      },
    ];
  });
}

/**
 * Returns one marker for each worksite, each waypoint, and each form that no worksite marker stands
 * for: a sector assessment, a draft, or a form far from its worksite. Runs in linear time.
 */
export function buildMarkers(records: MappedRecords): MapMarker[] {
  const { waypoints, worksites, forms, annotatedIds } = records;
  const markers: MapMarker[] = [];
  const representedFormIds = new Set<string>();

  for (const worksite of worksites) {
    if (!worksite.position) continue;
    markers.push(createWorksiteMarker(worksite, worksite.position));
    for (const { form, isFarFromWorksite } of worksite.entries) {
      if (!isFarFromWorksite) representedFormIds.add(form.id);
    }
  }
  for (const waypoint of waypoints) {
    markers.push(createWaypointMarker(waypoint, annotatedIds.has(waypoint.id)));
  }
  for (const form of forms) {
    if (representedFormIds.has(form.id)) continue;
    markers.push(...createFormMarkers(form, annotatedIds.has(form.id)));
  }
  return markers;
}
