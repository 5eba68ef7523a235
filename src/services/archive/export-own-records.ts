import type { AuthoredRecords } from '@/db/repositories/authored-records';
import type { Track } from '@/db/schema/tracks';
import { createExportWaypoint } from '@/lib/export/export-waypoint';
import { createSafeFileName } from '@/lib/export/file-name';
import { serializeGpx } from '@/lib/export/gpx';
import type { CoreServices } from '@/services/core-services';
import type { Language } from '@/translations/languages';

import { createZipWriter, type ZipWriter } from './zip-writer';

/** fflate writes no ZIP64, so an archive ends at 4 GiB. This leaves room for the text files. */
const MAX_PHOTO_BYTE_COUNT = 3_800_000_000;

type ArchiveServices = Pick<CoreServices, 'adapters' | 'repositories'>;

export interface ArchiveOptions {
  title: string;
  /** The language of the icon names in the GPX file. */
  language: Language;
  onProgress(fraction: number): void;
}

export type ArchiveResult =
  { status: 'empty' | 'tooLarge' } | { status: 'shared'; missingFileCount: number };

/** One file of the archive. `write` returns false when its content is not on this phone. */
interface ArchiveEntry {
  path: string;
  write(zip: ZipWriter): Promise<boolean>;
}

function getTrackPath({ id, name }: Track): string {
  return `tracks/${id.slice(0, 8)}-${createSafeFileName(name, 'gpx')}`;
}

function createTrackEntry({ repositories }: ArchiveServices, track: Track): ArchiveEntry {
  const { name } = track;
  const path = getTrackPath(track);
  return {
    path,
    async write(zip) {
      const points = repositories.tracks.listPoints(track);
      if (points.length === 0) return false;
      await zip.addText(path, serializeGpx({ name, tracks: [{ name, points }], waypoints: [] }));
      return true;
    },
  };
}

function createPhotoEntry(
  { adapters }: ArchiveServices,
  photoId: string,
  localPath: string | null,
): ArchiveEntry {
  const path = `photos/${photoId}.jpg`;
  return {
    path,
    async write(zip) {
      if (!localPath || !adapters.files.exists(localPath)) return false;
      await zip.addStored(path, await adapters.files.readBytes(localPath));
      return true;
    },
  };
}

/** Includes the photos of a correction that was never completed. */
function listPhotoIds({ forms, waypoints }: AuthoredRecords): string[] {
  const corrections = forms.flatMap(({ correction }) => correction ?? []);
  const photos = [...forms, ...corrections, ...waypoints].flatMap((owner) => owner.photos);
  return [...new Set(photos.map(({ id }) => id))];
}

function serializeRecords(records: AuthoredRecords, missingFiles: string[]): string {
  const tracks = records.tracks.map((track) => {
    const { simplifiedLine: _simplifiedLine, ...summary } = track;
    return { ...summary, file: getTrackPath(track) };
  });
  const exportedAt = new Date().toISOString();
  return JSON.stringify(
    { formatVersion: 1, exportedAt, ...records, tracks, missingFiles },
    null,
    2,
  );
}

/**
 * Shares everything that the signed-in user wrote, sent or not, as one ZIP file. It needs neither
 * a team nor a network. Rejects when the file cannot be written.
 */
export async function exportOwnRecords(
  services: ArchiveServices,
  { title, language, onProgress }: ArchiveOptions,
): Promise<ArchiveResult> {
  const { adapters, repositories } = services;
  const records = repositories.authoredRecords.listAll();
  if (Object.values(records).every((rows) => rows.length === 0)) return { status: 'empty' };

  const photoRows = new Map(
    repositories.authoredRecords.listLocalPhotos().map((row) => [row.id, row]),
  );
  const photos = listPhotoIds(records).map((id) => ({ id, row: photoRows.get(id) }));
  const photoByteCount = photos.reduce((total, { row }) => total + (row?.byteCount ?? 0), 0);
  if (photoByteCount > MAX_PHOTO_BYTE_COUNT) return { status: 'tooLarge' };

  const entries = [
    ...records.tracks.map((track) => createTrackEntry(services, track)),
    ...photos.map(({ id, row }) => createPhotoEntry(services, id, row?.localPath ?? null)),
  ];
  const waypoints = records.waypoints.map((waypoint) => createExportWaypoint(waypoint, language));
  const missingFiles: string[] = [];

  await adapters.sharing.shareStreamedFile({
    title,
    type: 'zip',
    async writeContent(appendBytes) {
      const zip = createZipWriter(appendBytes);
      for (const [index, entry] of entries.entries()) {
        onProgress(index / entries.length);
        if (!(await entry.write(zip))) missingFiles.push(entry.path);
      }
      await zip.addText('waypoints.gpx', serializeGpx({ name: title, tracks: [], waypoints }));
      await zip.addText('records.json', serializeRecords(records, missingFiles));
      zip.finish();
      onProgress(1);
    },
  });
  return { status: 'shared', missingFileCount: missingFiles.length };
}
