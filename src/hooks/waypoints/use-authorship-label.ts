import { useTranslation } from 'react-i18next';

import { useTimeLabel } from '@/hooks/use-time-label';
import { joinDetails } from '@/lib/text';

interface AuthoredRecord {
  authorName: string | null;
  createdAt: string;
}

/** Returns a function that says who made a record and when: "Ana Ruiz · Today 14:32". */
export function useAuthorshipLabel(): (record: AuthoredRecord) => string {
  const { t } = useTranslation();
  const getTimeLabel = useTimeLabel();
  return ({ authorName, createdAt }) =>
    joinDetails(authorName ?? t('formerMember'), getTimeLabel(createdAt));
}
