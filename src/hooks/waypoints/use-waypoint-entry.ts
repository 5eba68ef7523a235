import { useRef, useState } from 'react';

import { hasUserInput, type WaypointEntry } from '@/lib/waypoints/waypoint-entry';
import {
  discardUnsavedEntry,
  findUnsavedEntry,
  storeUnsavedEntry,
} from '@/services/waypoints/unsaved-entries';
import { useServices } from '@/stores/use-services';

interface WaypointEntryState {
  entry: WaypointEntry;
  /** When the entry was last edited, if it was restored from an earlier visit to the editor. */
  restoredFrom: string | null;
  isDirty: boolean;
  /** True while the latest change could not be stored, and a restart would lose it. */
  hasStorageFailed: boolean;
  changeEntry(changes: Partial<WaypointEntry>): void;
}

/** Holds the editor's content, and stores every change so that it survives a killed process. */
export function useWaypointEntry(
  waypointId: string,
  initialEntry: WaypointEntry,
): WaypointEntryState {
  const { repositories } = useServices();
  const [restored] = useState(() => findUnsavedEntry(repositories, waypointId));
  const [entry, setEntry] = useState(restored?.entry ?? initialEntry);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  // A GPS fix or a photo arrives through a callback of an earlier render.
  const latestEntry = useRef(entry);

  function changeEntry(changes: Partial<WaypointEntry>) {
    const changedEntry = { ...latestEntry.current, ...changes };
    latestEntry.current = changedEntry;
    setEntry(changedEntry);
    try {
      if (hasUserInput(changedEntry, initialEntry)) {
        storeUnsavedEntry(repositories, waypointId, changedEntry);
      } else {
        discardUnsavedEntry(repositories, waypointId);
      }
      setHasStorageFailed(false);
    } catch {
      setHasStorageFailed(true);
    }
  }

  return {
    entry,
    restoredFrom: restored?.editedAt ?? null,
    isDirty: hasUserInput(entry, initialEntry),
    hasStorageFailed,
    changeEntry,
  };
}
