import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Waypoint } from '@/db/schema/waypoints';
import { useUploadWaypoints } from '@/hooks/waypoints/use-upload-waypoints';
import { useUnsavedEntry } from '@/hooks/waypoints/use-waypoints';

/** Warns of an edit that is not saved or not queued, and offers the next step. */
export function UnsentNotice({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useTranslation(['waypoints', 'common']);
  const router = useRouter();
  const uploadWaypoints = useUploadWaypoints();
  const unsavedEntry = useUnsavedEntry(waypoint.id);

  if (unsavedEntry) {
    const openEditor = () => router.navigate(`/waypoints/${waypoint.id}/edit`);
    return (
      <Notice
        tone="warning"
        icon={Pencil}
        title={t('unsaved.changes')}
        action={{ label: t('unsaved.continue'), onPress: openEditor }}
      />
    );
  }
  if (waypoint.state === 'local') {
    return (
      <Notice
        tone="warning"
        message={t(waypoint.revision > 0 ? 'detail.editNotUploaded' : 'detail.notUploaded')}
        action={{ label: t('common:upload'), onPress: () => uploadWaypoints([waypoint.id]) }}
      />
    );
  }
  return null;
}
