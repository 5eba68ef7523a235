import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay, type Instant } from '@/lib/time';

import { useLanguage } from './use-language';

/** Returns a function that names an instant's day: "Today", "Yesterday" or "13 APR". */
export function useDayLabel(): (instant: Instant) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return useCallback(
    (instant) => {
      if (isToday(instant)) return t('today');
      return isYesterday(instant) ? t('yesterday') : formatDay(instant, language);
    },
    [t, language],
  );
}
