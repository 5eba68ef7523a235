import type { TrackVertex } from '@/lib/tracks/track-points';

export interface ExportTrackPoint extends TrackVertex {
  /** Metres. Absent or null when the receiver gave no altitude. */
  ele?: number | null;
  /** ISO 8601 with any UTC offset. */
  time: string;
}

export interface ExportTrack {
  name: string;
  /** In recording order. */
  points: readonly ExportTrackPoint[];
}

export interface ExportWaypoint {
  name: string;
  note: string;
  lat: number;
  lon: number;
  /** ISO 8601 with any UTC offset. */
  createdAt: string;
  iconId: string;
  /** The icon's name in the reader's language. It also names a waypoint whose `name` is empty. */
  iconLabel: string;
}

/** The content of one GPX or KML file. */
export interface ExportDocument {
  name: string;
  tracks: readonly ExportTrack[];
  waypoints: readonly ExportWaypoint[];
}

export const exportFormats = ['gpx', 'kml'] as const;
export type ExportFormat = (typeof exportFormats)[number];

export const exportMimeTypes: Record<ExportFormat, string> = {
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
};
