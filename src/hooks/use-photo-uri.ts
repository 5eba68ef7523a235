import { useQuery } from '@tanstack/react-query';

import type { PhotoSize } from '@/db/records/photo-rows';
import { useIsOnline } from '@/stores/sync-store';
import { useServices } from '@/stores/use-services';

import { useLocalQuery } from './use-local-query';

/**
 * `pending`: its author has not uploaded it yet. `offline`: the download failed.
 * `missing`: the file is neither on this phone nor on the server.
 */
export type PhotoUriStatus = 'ready' | 'loading' | 'pending' | 'offline' | 'missing';

export interface PhotoUri {
  uri: string | null;
  status: PhotoUriStatus;
  retry(): void;
}

/** Gives the address of a photo's file, and downloads a teammate's photo on first view. */
export function usePhotoUri(photoId: string, size: PhotoSize): PhotoUri {
  const { adapters, teamSync } = useServices();
  const isOnline = useIsOnline();
  const photo = useLocalQuery({
    key: ['photo', photoId],
    tables: ['photos'],
    read: ({ photos }) => photos.get(photoId),
  });
  const storedPath = photo && teamSync.findPhotoPath(photo, size);

  const download = useQuery({
    // With `isOnline` in the key, a failed download starts again when the server is back.
    queryKey: ['photoDownload', photoId, size, isOnline],
    queryFn: () => photo && teamSync.fetchPhoto(photo, size),
    enabled: !storedPath && Boolean(photo?.remotePath),
    gcTime: 0,
  });

  function getStatus(): PhotoUriStatus {
    if (storedPath ?? download.data) return 'ready';
    if (!photo?.remotePath) return photo && !photo.localPath ? 'pending' : 'missing';
    return download.isError && !download.isFetching ? 'offline' : 'loading';
  }

  const path = storedPath ?? download.data;
  return {
    uri: path ? adapters.files.getUri(path) : null,
    status: getStatus(),
    retry: () => void download.refetch(),
  };
}
