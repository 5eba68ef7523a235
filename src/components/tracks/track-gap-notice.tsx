import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { TrackLine } from '@/lib/tracks/track-points';

export function TrackGapNotice({ line }: { line: TrackLine }) {
  const { t } = useTranslation('tracks');
  const gapCount = line.length - 1;
  if (gapCount < 1) return null;
  return (
    <Notice
      tone="warning"
      title={t('gaps.title', { count: gapCount })}
      message={t('gaps.message')}
    />
  );
}
