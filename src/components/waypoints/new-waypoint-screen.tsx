import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsavedNewEntries } from '@/hooks/waypoints/use-waypoints';
import type { Position } from '@/lib/coordinates/coordinates';
import { createEmptyEntry } from '@/lib/waypoints/waypoint-entry';
import { useServices } from '@/stores/use-services';

import { UnsavedEntryCard } from './unsaved-entry-card';
import { WaypointEditor } from './waypoint-editor';

/**
 * Always starts an empty entry, and offers the last unsaved one beside it. Restoring that one
 * unasked would let three quick taps save a victim at the position of an earlier find.
 */
export function NewWaypointScreen({ position }: { position?: Position }) {
  const { t } = useTranslation('waypoints');
  const router = useRouter();
  const { ids } = useServices().adapters;
  const [waypointId] = useState(() => ids.createId());
  const unsavedEntry = useUnsavedNewEntries().find((each) => each.waypointId !== waypointId);

  return (
    <WaypointEditor
      waypointId={waypointId}
      title={t('editor.newTitle')}
      initialEntry={createEmptyEntry(position)}
    >
      {unsavedEntry ? (
        <UnsavedEntryCard
          unsavedEntry={unsavedEntry}
          onPress={() => router.replace(`/waypoints/${unsavedEntry.waypointId}/edit`)}
        />
      ) : null}
    </WaypointEditor>
  );
}
