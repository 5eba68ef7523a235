import type { Repositories } from '@/db/repositories';
import type { Annotation } from '@/db/schema/annotations';
import type { FormRecord } from '@/db/schema/forms';
import { buildWorksites } from '@/lib/worksites/build-worksites';
import { findWorksiteByKey } from '@/lib/worksites/find-worksite';
import type { Worksite } from '@/lib/worksites/types';

import { useLocalQuery } from './use-local-query';

export interface AnnotatedForm extends FormRecord {
  annotation: Annotation | null;
  annotationStatus: Annotation['status'] | null;
}

export type PhoneWorksite = Worksite<AnnotatedForm>;

export function readWorksites({ forms, annotations }: Repositories): PhoneWorksite[] {
  const annotationsByFormId = annotations.mapEffective();
  const annotatedForms = forms.list().map((form) => {
    const annotation = annotationsByFormId.get(form.id) ?? null;
    return { ...form, annotation, annotationStatus: annotation?.status ?? null };
  });
  return buildWorksites(annotatedForms);
}

/** The worksites of the viewed incident, ranked, from own and teammates' forms on this phone. */
export function useWorksites(): PhoneWorksite[] {
  return useLocalQuery({
    key: ['worksites'],
    tables: ['forms', 'annotations'],
    read: readWorksites,
  });
}

export function useWorksite(worksiteKey: string): PhoneWorksite | undefined {
  return findWorksiteByKey(useWorksites(), worksiteKey);
}
