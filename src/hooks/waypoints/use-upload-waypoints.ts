import { useTranslation } from 'react-i18next';

import { useSaveAction } from '@/hooks/use-save-action';
import { useServices } from '@/stores/use-services';

/** Returns a function that queues saved waypoints for upload. */
export function useUploadWaypoints(): (waypointIds: string[]) => void {
  const { t } = useTranslation('waypoints');
  const { repositories } = useServices();
  const runSave = useSaveAction();
  return (waypointIds) =>
    runSave(
      () => waypointIds.forEach((waypointId) => repositories.waypoints.enqueue(waypointId)),
      t('toasts.queued', { count: waypointIds.length }),
    );
}
