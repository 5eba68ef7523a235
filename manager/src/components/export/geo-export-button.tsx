import { describeError } from '@manager/api/errors';
import { fetchTrackPoints } from '@manager/api/records';
import { Button } from '@manager/components/ui/button';
import { useTeam } from '@manager/hooks/use-team';
import { createExportFileName, downloadText } from '@manager/lib/download';
import type { IncidentSnapshot } from '@manager/lib/incident-snapshot';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';

import { type ExportFormat, exportMimeTypes, type ExportTrack } from '@/lib/export/export-document';
import { serializeDocument } from '@/lib/export/serialize-document';
import { getIconLabel } from '@/lib/icons/icon-text';

interface GeoExportButtonProps {
  format: ExportFormat;
  name: string;
  tracks: IncidentSnapshot['tracks'];
  waypoints?: IncidentSnapshot['waypoints'];
}

/** Fetches every point of `tracks`, then writes the file in the browser. */
export function GeoExportButton({ format, name, tracks, waypoints = [] }: GeoExportButtonProps) {
  const { teamId, incident } = useTeam();
  const exportFile = useMutation({
    async mutationFn() {
      const exportTracks: ExportTrack[] = [];
      for (const track of tracks) {
        exportTracks.push({ name: track.name, ...(await fetchTrackPoints(teamId, track.id)) });
      }
      const exportWaypoints = waypoints.map((waypoint) => ({
        ...waypoint,
        iconLabel: getIconLabel(waypoint.iconId, 'en'),
      }));
      downloadText(
        serializeDocument({ name, tracks: exportTracks, waypoints: exportWaypoints }, format),
        createExportFileName(incident, name, format),
        exportMimeTypes[format],
      );
    },
  });

  return (
    <>
      <Button icon={Download} isPending={exportFile.isPending} onClick={() => exportFile.mutate()}>
        {format.toUpperCase()}
      </Button>
      {exportFile.error ? (
        <p role="alert" className="order-last basis-full text-caption text-danger">
          No file was made. {describeError(exportFile.error)}
        </p>
      ) : null}
    </>
  );
}
