import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

/** Offers a restart when the app is opened after a flight, or markings would show home time. */
export function TimeZonePrompt() {
  const { t } = useTranslation();
  const { lifecycle, system } = useServices().adapters;

  useEffect(() => {
    function offerRestart(isActive: boolean) {
      if (!isActive || !system.hasTimeZoneChanged()) return;
      showToast({
        tone: 'error',
        message: t('timeZone.changed'),
        action: { label: t('timeZone.restart'), onPress: () => void system.restartApp() },
      });
    }
    // A background task may have started the process long before the first screen.
    offerRestart(lifecycle.isActive());
    return lifecycle.subscribe(offerRestart);
  }, [lifecycle, system, t]);

  return null;
}
