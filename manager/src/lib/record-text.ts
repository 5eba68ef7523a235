import type { MarkingRecord, TrackRecord, WaypointRecord } from '@/api/generated/schema';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { getIconLabel } from '@/lib/icons/icon-text';
import { summarizeMarking } from '@/lib/markings/summarize-marking';
import { joinDetails } from '@/lib/text';
import { formatDuration } from '@/lib/time';
import markings from '@/translations/en/markings.json';

import { i18n } from './i18n';

export function getWaypointTitle({ name, iconId }: WaypointRecord): string {
  return name.trim() || getIconLabel(iconId, 'en');
}

export function getTrackTitle({ name }: TrackRecord): string {
  return name.trim() || 'Unnamed track';
}

export function formatTrackDuration({ startedAt, endedAt }: TrackRecord): string {
  return formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
}

export function summarizeTrack(track: TrackRecord): string {
  return joinDetails(formatDistance(track.distanceM, 'en'), formatTrackDuration(track));
}

export function getMarkingTitle({ kind, worksiteId }: MarkingRecord): string {
  return joinDetails(worksiteId?.trim(), markings.titles[kind]);
}

/** Says in words what a marking's drawing shows, with its hazards. */
export function describeMarking(marking: MarkingRecord): string {
  return joinDetails(
    summarizeMarking(marking, i18n.getFixedT('en', 'markings')),
    'hazards' in marking && marking.hazards,
  );
}
