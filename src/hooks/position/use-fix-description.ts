import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { formatAccuracy } from '@/lib/coordinates/format-distance';
import { joinDetails } from '@/lib/text';
import { formatAge, SECOND_MS } from '@/lib/time';

/** Returns `±4 m · 12 s ago`, less any part that is unknown, and renders again every second. */
export function useFixDescription(fix: {
  accuracyM?: number | null;
  timestampMs?: number;
}): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow(SECOND_MS);
  const { accuracyM, timestampMs } = fix;
  return joinDetails(
    accuracyM ? formatAccuracy(accuracyM, language) : null,
    timestampMs ? t('ago', { age: formatAge(nowMs - timestampMs, language) }) : null,
  );
}
