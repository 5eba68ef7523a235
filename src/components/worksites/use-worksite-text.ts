import { useTranslation } from 'react-i18next';

import { useOwnPosition } from '@/hooks/position/use-position';
import { useLanguage } from '@/hooks/use-language';
import { formatDistanceAndBearing } from '@/lib/coordinates/format-distance';
import { joinDetails } from '@/lib/text';
import { getTriageOptionLabel } from '@/lib/worksites/describe-worksite';
import type { ReportedCount, Worksite } from '@/lib/worksites/types';

export interface WorksiteText {
  title: string;
  /** `In progress · AUS01` */
  status: string;
  building: string | null;
  /** `140 m NE`; null without a fix. */
  distance: string | null;
}

export function formatCount(count: ReportedCount | null): string {
  return String(count?.value ?? '?');
}

export function useWorksiteText(worksite: Worksite): WorksiteText {
  const { t } = useTranslation('worksites');
  const language = useLanguage();
  const ownPosition = useOwnPosition();
  const { worksiteId, status, teamOnSite, buildingUse, position } = worksite;
  return {
    title: worksiteId || t('noId'),
    status: joinDetails(t(`statuses.${status}`), teamOnSite),
    building: buildingUse && getTriageOptionLabel('buildingUse', buildingUse, language),
    distance: ownPosition && position && formatDistanceAndBearing(ownPosition, position, language),
  };
}
