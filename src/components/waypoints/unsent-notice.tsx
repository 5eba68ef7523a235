import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { UploadNotice } from '@/components/outbox/upload-notice';
import { Notice } from '@/components/ui/notice';
import type { Waypoint } from '@/db/schema/waypoints';
import { useUploadWaypoints } from '@/hooks/waypoints/use-upload-waypoints';
import { useUnsavedEntry } from '@/hooks/waypoints/use-waypoints';

/** Says what stands between a waypoint and the team, and offers the next step. */
export function UnsentNotice({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useTranslation(['waypoints', 'common']);
  const router = useRouter();
  const uploadWaypoints = useUploadWaypoints();
  const unsavedEntry = useUnsavedEntry(waypoint.id);

  if (unsavedEntry) {
    const openEditor = () => router.push(`/waypoints/${waypoint.id}/edit`);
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
        title={t(waypoint.revision > 0 ? 'detail.editNotUploaded' : 'detail.notUploaded')}
        action={{ label: t('common:upload'), onPress: () => uploadWaypoints([waypoint.id]) }}
      />
    );
  }
  return <UploadNotice recordId={waypoint.id} />;
}
