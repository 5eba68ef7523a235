import type { MarkingRecord, TrackRecord, WaypointRecord } from '@/api/generated/schema';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { getIconLabel } from '@/lib/icons/icon-text';
import { formatDuration } from '@/lib/time';
import markings from '@/translations/en/markings.json';

import { joinParts } from './format';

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
  return joinParts([formatDistance(track.distanceM, 'en'), formatTrackDuration(track)]);
}

export function getMarkingTitle({ kind, worksiteId }: MarkingRecord): string {
  return joinParts([worksiteId?.trim(), markings.titles[kind]]);
}

function describeCount(count: number | null | undefined, noun: string): string {
  return typeof count === 'number' ? `${count} ${noun}` : `${noun} unknown`;
}

/** Says in words what a marking's drawing shows. */
export function summarizeMarking(marking: MarkingRecord): string {
  switch (marking.kind) {
    case 'search': {
      const exitState = marking.complete ? 'Searched completely' : 'Partly searched';
      return joinParts([
        marking.timeOut ? exitState : 'Team inside',
        describeCount(marking.liveCount, 'live'),
        describeCount(marking.deadCount, 'dead'),
        marking.hazards,
      ]);
    }
    case 'worksite':
      return joinParts([
        marking.isNoFurtherWork && 'No further work',
        ...marking.asrRows.map(({ asrLevel }) => `ASR ${asrLevel}`),
        marking.hazards,
      ]);
    case 'victim':
      return (
        joinParts([
          marking.liveCounts.length > 0 && describeCount(marking.liveCounts.at(-1), 'live'),
          marking.deadCounts.length > 0 && describeCount(marking.deadCounts.at(-1), 'dead'),
        ]) || 'Possible victim'
      );
    case 'clearance':
      return marking.letter === 'C' ? 'Nobody, live or dead' : 'Deceased only';
  }
}
