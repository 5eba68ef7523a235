import { useNow } from '@manager/hooks/use-now';

import { formatAge, formatInstant } from '@/lib/time';

const AGE_REFRESH_INTERVAL_MS = 5000;

export function InstantText({ instant }: { instant: string }) {
  return (
    <time dateTime={instant} className="whitespace-nowrap">
      {formatInstant(instant, 'en')}
    </time>
  );
}

/** `2 min ago`, kept current, with the date and time as its tooltip. */
export function AgeText({ instant, suffix = ' ago' }: { instant: string; suffix?: string }) {
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  return (
    <time dateTime={instant} title={formatInstant(instant, 'en')} className="whitespace-nowrap">
      {formatAge(now - Date.parse(instant), 'en')}
      {suffix}
    </time>
  );
}
