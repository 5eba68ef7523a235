import { useMemo, useState } from 'react';

import type { FormRecord } from '@/db/schema/forms';
import type { Marking } from '@/db/schema/markings';
import { useStoredForm } from '@/hooks/forms/use-stored-form';
import { readWorksites, useWorksites } from '@/hooks/use-worksites';
import {
  createBlankEntry,
  loadMarking,
  type MarkingEntry,
  markingEntrySchema,
} from '@/lib/markings/marking-entry';
import {
  attachEntry,
  findMarkingSite,
  type MarkingSite,
  prefillEntry,
} from '@/lib/markings/marking-site';
import { type MarkingContent, type MarkingKind, markingKinds } from '@/lib/markings/types';
import { findWorksiteByKey } from '@/lib/worksites/find-worksite';
import type { AppServices } from '@/services/app-services';
import { useServices } from '@/stores/use-services';

const LAST_KIND_KEY = 'markings.lastKind';

/** Where the generator was opened from. With none of these, the marking starts blank. */
export interface MarkingOrigin {
  /** The saved marking to edit. */
  marking?: Marking;
  /** Opens a search marking that has no time out on its exit fields. */
  isRecordingExit?: boolean;
  formId?: string;
  worksiteKey?: string;
}

export interface MarkingEntryState {
  entry: MarkingEntry;
  site: MarkingSite;
  /** The entry was left unsaved by an earlier visit or process. */
  isRestored: boolean;
  updateEntry(changes: Partial<MarkingEntry>): void;
  selectKind(kind: MarkingKind): void;
  attachForm(form: FormRecord | null): void;
  discardEntry(): void;
  /** Saves and queues `content`, and returns the marking's id. Throws when storage is full. */
  saveMarking(content: MarkingContent): string;
}

/** Each origin has its own unsaved entry, so one building's counts never open at another. */
function getEntryKey({ marking, formId, worksiteKey }: MarkingOrigin): string {
  return `markings.entry:${marking?.id ?? ''}:${formId ?? ''}:${worksiteKey ?? ''}`;
}

function createInitialEntry(
  { repositories, settings }: AppServices,
  origin: MarkingOrigin,
): MarkingEntry {
  const lastKind = repositories.preferences.get(LAST_KIND_KEY);
  const kind = markingKinds.find((candidate) => candidate === lastKind) ?? 'search';
  const blankEntry = createBlankEntry(kind, settings.store.getState().teamIdLabel, Date.now());
  if (origin.marking) {
    const entry = loadMarking(blankEntry, origin.marking.fields, origin.marking.formId);
    return origin.isRecordingExit ? { ...entry, hasExited: true } : entry;
  }

  if (origin.worksiteKey) {
    const worksite = findWorksiteByKey(readWorksites(repositories), origin.worksiteKey);
    if (!worksite) return blankEntry;
    return prefillEntry(blankEntry, { worksites: [worksite], form: worksite.latestTriage });
  }
  const form = origin.formId ? repositories.forms.get(origin.formId) : null;
  if (!form) return blankEntry;
  return prefillEntry(blankEntry, findMarkingSite(readWorksites(repositories), form, ''));
}

/** The generator's entry. Every change is stored at once, so a killed process loses nothing. */
export function useMarkingEntry(origin: MarkingOrigin): MarkingEntryState {
  const services = useServices();
  const { preferences, markings } = services.repositories;
  const entryKey = getEntryKey(origin);
  // Fixed for the visit, so that a second tap on Save creates no second marking.
  const [markingId] = useState(() => origin.marking?.id ?? services.adapters.ids.createId());
  const [{ entry, isRestored, isChanged }, setState] = useState(() => {
    const storedEntry = markingEntrySchema.safeParse(preferences.get(entryKey)).data;
    return {
      entry: storedEntry ?? createInitialEntry(services, origin),
      isRestored: storedEntry !== undefined,
      isChanged: storedEntry !== undefined,
    };
  });
  const worksites = useWorksites();
  const form = useStoredForm(entry.formId);
  const site = useMemo(
    () => findMarkingSite(worksites, form, entry.worksiteId),
    [worksites, form, entry.worksiteId],
  );

  function storePreference(key: string, value: unknown) {
    try {
      preferences.set(key, value);
    } catch {
      // Storage is full. The entry stays on screen, and saving it reports the failure.
    }
  }

  function replaceEntry(nextEntry: MarkingEntry) {
    setState({ entry: nextEntry, isRestored, isChanged: true });
    storePreference(entryKey, nextEntry);
  }

  return {
    entry,
    site,
    isRestored,
    updateEntry: (changes) => replaceEntry({ ...entry, ...changes }),
    selectKind(kind) {
      storePreference(LAST_KIND_KEY, kind);
      // Looking at another kind is not yet work to restore.
      if (isChanged) replaceEntry({ ...entry, kind });
      else setState({ entry: { ...entry, kind }, isRestored, isChanged });
    },
    attachForm(nextForm) {
      const nextEntry = nextForm
        ? attachEntry(entry, site, findMarkingSite(worksites, nextForm, ''))
        : { ...entry, formId: null };
      replaceEntry(nextEntry);
    },
    discardEntry() {
      storePreference(entryKey, null);
      setState({
        entry: createInitialEntry(services, origin),
        isRestored: false,
        isChanged: false,
      });
    },
    saveMarking(content) {
      if ('teamIdLabel' in content && !services.settings.store.getState().teamIdLabel) {
        services.settings.update({ teamIdLabel: content.teamIdLabel });
      }
      markings.saveAndEnqueue({ id: markingId, formId: entry.formId, fields: content });
      storePreference(entryKey, null);
      return markingId;
    },
  };
}
