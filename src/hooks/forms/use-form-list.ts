import { useState } from 'react';

import type { FormFilter, FormStage } from '@/db/repositories/forms';
import type { Annotation } from '@/db/schema/annotations';
import type { FormRecord } from '@/db/schema/forms';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useDeletedDraftStore } from '@/stores/forms/deleted-draft-store';

export const FORM_PAGE_SIZE = 40;

export interface FormList {
  forms: FormRecord[];
  /** The size of each stage under the rest of the filter. */
  counts: Record<FormStage, number>;
  annotations: Map<string, Annotation>;
  loadNextPage(): void;
}

export function useFormList(listFilter: FormFilter): FormList {
  const excludedIds = useDeletedDraftStore((state) => state.hiddenIds);
  const filter = { ...listFilter, excludedIds };
  const countFilter = { ...filter, stage: undefined };
  const filterKey = JSON.stringify(listFilter);
  const [paging, setPaging] = useState({ filterKey, limit: FORM_PAGE_SIZE });
  const limit = paging.filterKey === filterKey ? paging.limit : FORM_PAGE_SIZE;

  const forms = useLocalQuery({
    key: ['forms', 'list', filter, limit],
    tables: ['forms'],
    read: (repositories) => repositories.forms.listMatching(filter, limit),
  });
  const counts = useLocalQuery({
    key: ['forms', 'counts', countFilter],
    tables: ['forms'],
    read: (repositories) => repositories.forms.countByStage(countFilter),
  });
  const annotations = useLocalQuery({
    key: ['forms', 'annotations'],
    tables: ['annotations'],
    read: (repositories) => repositories.annotations.mapEffective(),
  });

  function loadNextPage() {
    if (forms.length === limit) setPaging({ filterKey, limit: limit + FORM_PAGE_SIZE });
  }

  return { forms, counts, annotations, loadNextPage };
}
