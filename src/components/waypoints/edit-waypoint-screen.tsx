import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/records/not-found-screen';
import { convertToEntry, createEmptyEntry } from '@/lib/waypoints/waypoint-entry';
import { findUnsavedEntry } from '@/services/waypoints/unsaved-entries';
import { useServices } from '@/stores/use-services';

import { WaypointDetailScreen } from './waypoint-detail-screen';
import { WaypointEditor } from './waypoint-editor';

/** Edits a saved waypoint, or continues an entry that was never saved. */
export function EditWaypointScreen({ waypointId }: { waypointId: string }) {
  const { t } = useTranslation('waypoints');
  const { repositories } = useServices();
  // Read once: saving or discarding must not swap the screen while it closes.
  const [waypoint] = useState(() => repositories.waypoints.get(waypointId));
  const [unsavedEntry] = useState(() => findUnsavedEntry(repositories, waypointId));

  if (!waypoint && !unsavedEntry) return <NotFoundScreen listName="waypoints" />;
  if (waypoint && !waypoint.isLocal) return <WaypointDetailScreen waypointId={waypointId} />;
  return (
    <WaypointEditor
      waypointId={waypointId}
      title={t(waypoint ? 'editor.editTitle' : 'editor.newTitle')}
      initialEntry={waypoint ? convertToEntry(waypoint) : createEmptyEntry()}
    />
  );
}
