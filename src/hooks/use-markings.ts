import { eq } from 'drizzle-orm';
import { useMemo } from 'react';

import { type FormRecord, forms as formsTable } from '@/db/schema/forms';
import { type Marking, markings as markingsTable } from '@/db/schema/markings';
import { isMarkingOfWorksite } from '@/lib/markings/marking-site';
import { worksiteTemplateIds } from '@/lib/worksites/entries';
import type { Worksite } from '@/lib/worksites/types';

import { useLocalQuery } from './use-local-query';
import { useWorksites } from './use-worksites';

/** Own and teammates' markings of the viewed incident, newest first. */
export function useMarkings(limit?: number): Marking[] {
  return useLocalQuery({
    key: ['markings', limit],
    tables: ['markings'],
    read: ({ markings }) => markings.list({ limit }),
  });
}

export function useMarking(markingId: string): Marking | null {
  return useLocalQuery({
    key: ['marking', markingId],
    tables: ['markings'],
    read: ({ markings }) => markings.get(markingId),
  });
}

export function useFormMarkings(formId: string): Marking[] {
  return useLocalQuery({
    key: ['formMarkings', formId],
    tables: ['markings'],
    read: ({ markings }) => markings.list({ where: eq(markingsTable.formId, formId) }),
  });
}

export function useWorksiteMarkings(worksite: Worksite): Marking[] {
  const worksites = useWorksites();
  const markings = useMarkings();
  return useMemo(
    () =>
      markings.filter(({ formId, fields }) =>
        isMarkingOfWorksite(worksites, worksite, { formId, worksiteId: fields.worksiteId ?? '' }),
      ),
    [markings, worksites, worksite],
  );
}

/** The forms that a marking can be saved to: every Structure Triage, own drafts included. */
export function useStructureForms(): FormRecord[] {
  return useLocalQuery({
    key: ['structureForms'],
    tables: ['forms'],
    read: ({ forms }) =>
      forms.list({ where: eq(formsTable.templateId, worksiteTemplateIds.triage) }),
  });
}
