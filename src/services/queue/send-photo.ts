import type { TransferProgress } from '@/adapters/network';
import { uploadPhoto } from '@/api/transport';
import type { Photo } from '@/db/schema/photos';
import type { TeamLink } from '@/services/session/active-account';

import {
  handleUploadFailure,
  type QueueContext,
  recordOutcome,
  type SendOutcome,
} from './upload-outcomes';

export async function sendPhoto(
  context: QueueContext,
  link: TeamLink,
  photo: Photo,
): Promise<SendOutcome> {
  const { adapters, store, monitor } = context;
  const outcomes = context.queue.photos;
  const path = photo.localPath;
  if (!path || !adapters.files.exists(path)) {
    recordOutcome(context, [photo], () => outcomes.reject(photo, 'file_missing'));
    return 'continue';
  }

  const hasStarted = () => photo.id in store.getState().photoProgress;

  function reportProgress({ transferredBytes, totalBytes }: TransferProgress) {
    if (!hasStarted()) recordOutcome(context, [], () => outcomes.setUploading(photo, true));
    const fraction = totalBytes ? transferredBytes / totalBytes : 0;
    store.setState((state) => ({
      photoProgress: { ...state.photoProgress, [photo.id]: fraction },
    }));
  }

  try {
    const transfer = { teamId: link.teamId, photoId: photo.id, path, onProgress: reportProgress };
    const remotePath = await monitor.observeRequest(
      link.connection.runAuthorized((options) => uploadPhoto(options, transfer)),
    );
    recordOutcome(context, [photo], () => outcomes.accept(photo, remotePath));
    store.setState(({ sentPhotoCount }) => ({ sentPhotoCount: sentPhotoCount + 1 }));
    return 'continue';
  } catch (error) {
    if (hasStarted()) recordOutcome(context, [], () => outcomes.setUploading(photo, false));
    return handleUploadFailure(context, outcomes, [photo], error);
  } finally {
    const { [photo.id]: _fraction, ...photoProgress } = store.getState().photoProgress;
    store.setState({ photoProgress });
  }
}
