import type { Coordinates } from '@/lib/coordinates/coordinates';
import { readRows } from '@/lib/forms/answer-checks';
import { hasLiveVictims } from '@/lib/forms/live-victims';
import type { FormValues } from '@/lib/forms/template';
import { isLiveVictimIcon } from '@/lib/icons/icon-ids';
import {
  formSymbolName,
  getTriageSymbolName,
  getWaypointSymbolName,
} from '@/lib/icons/map-symbols';
import { readPosition } from '@/lib/worksites/answers';
import { estimateDistanceM, FAR_FORM_DISTANCE_M } from '@/lib/worksites/distance';
import { findWorksiteForValues } from '@/lib/worksites/find-worksite';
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
    hasLiveVictims: !isResolved && isLiveVictimIcon(iconId),
    isDimmed: isResolved,
  };
}

function isAwaitingRescue({ rankCategory, live, isClosed }: Worksite): boolean {
  return (live?.value ?? 0) > 0 || (!isClosed && (rankCategory === 'A' || rankCategory === 'B'));
}

function createWorksiteMarker(worksite: Worksite, { lat, lon }: Coordinates): MapMarker {
  return {
    kind: 'worksite',
    id: worksite.key,
    lat,
    lon,
    symbolId: getTriageSymbolName(worksite.category),
    hasLiveVictims: isAwaitingRescue(worksite),
    isDimmed: worksite.isClosed && !isAwaitingRescue(worksite),
  };
}

/**
 * Whether a worksite's marker stands for a row of a sector assessment. A row that reports someone
 * alive keeps its own marker until the worksite says the same or has a later report.
 */
function isRowSuperseded(
  row: FormValues,
  form: MappedForm,
  worksites: readonly Worksite[],
): boolean {
  const worksite = findWorksiteForValues(worksites, row);
  const position = readPosition(row);
  if (!worksite?.position || !position) return false;
  if (estimateDistanceM(worksite.position, position) > FAR_FORM_DISTANCE_M) return false;
  const hasLaterReport =
    Date.parse(worksite.lastReportedAt) >= Date.parse(String(form.values.assessedAt));
  return hasLaterReport || isAwaitingRescue(worksite) || !hasLiveVictims({ worksites: [row] });
}

/** Returns the form's own marker, and one for each possible worksite of a sector assessment. */
function createFormMarkers(
  form: MappedForm,
  { worksites, annotatedIds }: MappedRecords,
): MapMarker[] {
  const isExcluded = annotatedIds.has(form.id);

  function createMarker(
    position: Coordinates | null,
    isLive: boolean,
    rowIndex?: number,
  ): MapMarker[] {
    if (!position) return [];
    return [
      {
        kind: 'form',
        id: form.id,
        rowIndex,
        lat: position.lat,
        lon: position.lon,
        symbolId: formSymbolName,
        hasLiveVictims: isLive && !isExcluded,
        isDimmed: isExcluded || form.state === 'draft',
      },
    ];
  }

  const rows = readRows(form.values.worksites);
  const rowMarkers = rows.flatMap((row, rowIndex) =>
    isRowSuperseded(row, form, worksites)
      ? []
      : createMarker(readPosition(row), hasLiveVictims({ worksites: [row] }), rowIndex),
  );
  const rowsWithoutPosition = rows.filter((row) => !readPosition(row));
  const isLive = hasLiveVictims({ ...form.values, worksites: rowsWithoutPosition });
  return [...createMarker(readPosition(form.values), isLive), ...rowMarkers];
}

/**
 * Returns one marker for each worksite, each waypoint, and each form that no worksite marker stands
 * for: a sector assessment, a draft, or a form far from its worksite.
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
    markers.push(...createFormMarkers(form, records));
  }
  return markers;
}
