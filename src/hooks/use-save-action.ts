import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast-store';

/**
 * Returns a function that runs a local write, gives haptic feedback, and returns whether the write
 * succeeded. A failure, such as full storage, shows a toast so that the caller keeps the entry open.
 */
export function useSaveAction(): (write: () => void, successMessage?: string) => boolean {
  const { t } = useTranslation();
  return useCallback(
    (write, successMessage) => {
      try {
        write();
      } catch {
        void notificationAsync(NotificationFeedbackType.Error);
        showToast({ tone: 'error', message: t('saveFailed') });
        return false;
      }
      void notificationAsync(NotificationFeedbackType.Success);
      if (successMessage) showToast({ tone: 'success', message: successMessage });
      return true;
    },
    [t],
  );
}
