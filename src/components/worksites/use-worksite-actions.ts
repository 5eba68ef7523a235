import { useRouter } from 'expo-router';

import { worksiteTemplateIds } from '@/lib/worksites/entries';
import type { WorksiteFormKind } from '@/lib/worksites/types';

export interface WorksiteActions {
  openWorksite(): void;
  /** Opens a new draft that is prefilled from the worksite. */
  startForm(kind: WorksiteFormKind): void;
  startMarking(): void;
}

export function useWorksiteActions(worksiteKey: string): WorksiteActions {
  const router = useRouter();
  return {
    openWorksite: () => router.navigate(`/worksites/${worksiteKey}`),
    startForm: (kind) =>
      router.navigate({
        pathname: '/forms/new',
        params: { templateId: worksiteTemplateIds[kind], worksiteKey },
      }),
    startMarking: () => router.navigate({ pathname: '/markings/new', params: { worksiteKey } }),
  };
}
