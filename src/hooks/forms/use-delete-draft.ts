import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { scheduleDraftDeletion } from '@/stores/forms/deleted-draft-store';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

/** Returns a function that deletes a draft and offers to undo that. */
export function useDeleteDraft(): (formId: string) => void {
  const { t } = useTranslation(['forms', 'common']);
  const { forms } = useServices().repositories;
  return useCallback(
    (formId) => {
      const undoDeletion = scheduleDraftDeletion(formId, () => {
        try {
          forms.delete(formId);
        } catch {
          showToast({ tone: 'error', message: t('common:saveFailed') });
        }
      });
      showToast({
        tone: 'info',
        message: t('list.draftDeleted'),
        action: { label: t('common:undo'), onPress: undoDeletion },
      });
    },
    [forms, t],
  );
}
