import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineIcon } from '@/components/ui/line-icon';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { formatHazardTypes } from '@/lib/worksites/describe-worksite';
import type { WorksiteHazards } from '@/lib/worksites/types';

interface HazardNoticeProps {
  hazards: WorksiteHazards;
  /** Smaller, with the notes cut to two lines. The ticked hazards are never cut. */
  isCompact?: boolean;
}

/** Shows nothing when no hazard has been reported. */
export function HazardNotice({ hazards, isCompact = false }: HazardNoticeProps) {
  const { t } = useTranslation('worksites');
  const language = useLanguage();
  const types = formatHazardTypes(hazards, language);
  const notes = hazards.notes.join(isCompact ? ' · ' : '\n');
  if (!types && !notes) return null;

  return (
    <View
      role="note"
      accessible
      aria-label={t('hazardsLabel', { hazards: [types, notes].filter(Boolean).join('. ') })}
      className={`flex-row bg-warning-soft ${isCompact ? 'gap-2 rounded-lg px-2.5 py-2' : 'gap-2.5 rounded-card p-3'}`}
    >
      <LineIcon as={TriangleAlert} size={isCompact ? 18 : 20} color="warning" />
      <View className="flex-1 gap-0.5">
        {types ? (
          <Text variant={isCompact ? 'label' : 'strong'} color="warning">
            {types}
          </Text>
        ) : null}
        {notes ? (
          <Text
            color="warning"
            numberOfLines={isCompact ? 2 : undefined}
            className={isCompact ? 'text-caption' : 'text-label'}
          >
            {notes}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
