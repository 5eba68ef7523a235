import { useTranslation } from 'react-i18next';

import { RenameDeleteMenu } from '@/components/ui/rename-delete-menu';
import { canDeleteRecord } from '@/db/records/permissions';
import type { Track } from '@/db/schema/tracks';
import { useGoBack } from '@/hooks/use-go-back';
import { useSaveAction } from '@/hooks/use-save-action';
import { MAX_TRACK_NAME_LENGTH } from '@/lib/tracks/track-progress';
import { useServices } from '@/stores/use-services';

/** Only the phone that recorded a track renames it. */
export function TrackMenu({ track }: { track: Track }) {
  const { t } = useTranslation(['tracks', 'common']);
  const goBack = useGoBack();
  const runSave = useSaveAction();
  const { tracks } = useServices().repositories;
  if (!canDeleteRecord(track)) return null;

  function deleteTrack() {
    if (runSave(() => tracks.delete(track.id), t('delete.done'))) goBack();
  }

  return (
    <RenameDeleteMenu
      buttonLabel={t('common:moreActions')}
      name={track.name}
      maxNameLength={MAX_TRACK_NAME_LENGTH}
      renameTitle={t('rename.title')}
      deleteTitle={t('delete.title')}
      deleteMessage={t(track.revision > 0 ? 'common:deletion.forTeam' : 'common:deletion.onlyCopy')}
      onRename={track.isLocal ? (name) => tracks.rename(track.id, name) : undefined}
      onDelete={deleteTrack}
    />
  );
}
