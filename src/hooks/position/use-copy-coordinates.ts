import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast-store';

/** Returns a function that puts formatted coordinates on the clipboard and reports the result. */
export function useCopyCoordinates(): (text: string) => Promise<void> {
  const { t } = useTranslation('position');
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(
      isCopied
        ? { tone: 'success', message: t('copied', { text }) }
        : { tone: 'error', message: t('copyFailed') },
    );
  };
}
