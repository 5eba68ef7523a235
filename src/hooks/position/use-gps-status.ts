import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useLanguage } from '@/hooks/use-language';
import { formatLatitude } from '@/lib/coordinates/format-coordinates';
import { formatAccuracy } from '@/lib/coordinates/format-distance';
import { POOR_ACCURACY_M, type PositionState } from '@/services/position/position-state';
import { usePositionStore } from '@/stores/position-store';

import { useReceiver } from './use-position';

export interface GpsStatus {
  tone: 'good' | 'warning' | 'neutral';
  /** For a status chip: `GPS ±4 m`. */
  label: string;
  /** For the caption of a tile: `36.20250° N`. */
  summary: string;
}

/** Describes the receiver in a few words. Never prompts for permission. */
export function useGpsStatus(): GpsStatus {
  const { t } = useTranslation('position');
  const language = useLanguage();
  useReceiver();

  function describeState({ status, fix }: PositionState): GpsStatus {
    if (!fix) {
      const tone = status === 'searching' || status === 'undetermined' ? 'neutral' : 'warning';
      return { tone, label: t(`statuses.${status}`), summary: t(`summaries.${status}`) };
    }
    const summary = formatLatitude(fix.lat, 'decimal');
    if (fix.accuracyM === null) return { tone: 'neutral', label: t('statuses.fix'), summary };
    return {
      tone: fix.accuracyM > POOR_ACCURACY_M ? 'warning' : 'good',
      label: t('gpsAccuracy', { accuracy: formatAccuracy(fix.accuracyM, language) }),
      summary,
    };
  }

  return usePositionStore(useShallow(describeState));
}
