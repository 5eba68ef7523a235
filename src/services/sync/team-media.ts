import { ApiError } from '@/api/api-error';
import { downloadPhoto } from '@/api/transport';
import { getDownloadedPhotoPath, type PhotoSize } from '@/db/records/photo-rows';
import type { Photo } from '@/db/schema/photos';
import type { TeamLink } from '@/services/session/active-account';
import { fetchMembership } from '@/services/session/membership-actions';

import type { SyncContext } from './sync-context';

/** The parts of teammates' records that are fetched when viewed, and then kept for offline use. */
export interface TeamMedia {
  /** Returns the best file on the phone for `size`, or null if there is none. */
  findPhotoPath(photo: Photo, size: PhotoSize): string | null;
  /** Downloads the photo and returns its path. Rejects with an `ApiError`. */
  fetchPhoto(photo: Photo, size: PhotoSize): Promise<string>;
  /** Stores a track's points unless the phone has them. Rejects with an `ApiError`. */
  fetchTrackPoints(trackId: string): Promise<void>;
}

export function createTeamMedia(context: SyncContext): TeamMedia {
  const { activeAccount, feed, monitor } = context;
  const { files } = context.adapters;

  async function downloadJpeg(link: TeamLink, photo: Photo, size: PhotoSize) {
    const path = getDownloadedPhotoPath(photo, size);
    const transfer = { teamId: link.teamId, photoId: photo.id, path };
    await link.connection.runAuthorized((options) =>
      downloadPhoto(options, transfer, size === 'thumbnail'),
    );
    const [firstByte, secondByte] = await files.readBytes(path, { offset: 0, length: 2 });
    const isJpeg = firstByte === 0xff && secondByte === 0xd8;
    if (isJpeg && activeAccount.isCurrent(link)) return path;
    files.deleteFile(path);
    throw new ApiError(isJpeg ? 'cancelled' : 'captive_portal');
  }

  return {
    findPhotoPath(photo, size) {
      const paths = [
        photo.localPath,
        getDownloadedPhotoPath(photo, size),
        getDownloadedPhotoPath(photo, 'full'),
      ];
      return paths.find((path) => path !== null && files.exists(path)) ?? null;
    },
    async fetchPhoto(photo, size) {
      const link = activeAccount.requireTeamLink();
      try {
        return await downloadJpeg(link, photo, size);
      } catch {
        // A failed download gives no status. Any other request renews an expired token.
        await monitor.observeRequest(fetchMembership(link));
        return downloadJpeg(link, photo, size);
      }
    },
    async fetchTrackPoints(trackId) {
      const track = { accountId: activeAccount.requireLink().accountId, id: trackId };
      if (feed.hasTrackPoints(track) || context.repositories.tracks.get(trackId)?.isLocal) return;
      const { teamId, connection } = activeAccount.requireTeamLink();
      const { points } = await monitor.observeRequest(
        connection.request((client) =>
          client.GET('/api/v1/teams/{teamId}/tracks/{trackId}/points', {
            params: { path: { teamId, trackId } },
          }),
        ),
      );
      feed.storeTrackPoints(track, points);
    },
  };
}
