import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CategoryBadge } from '@/components/ui/category-badge';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';
import { formatAge } from '@/lib/time';
import type { Worksite } from '@/lib/worksites/types';

import { HazardNotice } from './hazard-notice';
import { useWorksiteActions } from './use-worksite-actions';
import { formatCount, useWorksiteText } from './use-worksite-text';
import { FlagBadges } from './worksite-flags';

interface WorksiteListItemProps {
  worksite: Worksite;
  /** Epoch milliseconds; one timer of the list serves every row. */
  now: number;
}

export function WorksiteListItem({ worksite, now }: WorksiteListItemProps) {
  const { t } = useTranslation(['worksites', 'common']);
  const language = useLanguage();
  const { title, status, building, distance } = useWorksiteText(worksite);
  const { openWorksite } = useWorksiteActions(worksite.key);
  const { isClosed } = worksite;
  // The older of the two counts, so that neither looks fresher than it is.
  const countTimes = [worksite.live, worksite.missing].map((count) =>
    Date.parse(count?.time ?? worksite.lastReportedAt),
  );
  const age = formatAge(now - Math.min(...countTimes), language);
  const location = joinDetails(worksite.address ?? building, distance);

  return (
    <Card onPress={openWorksite} className={`gap-2 ${isClosed ? 'bg-background' : 'bg-surface'}`}>
      <View className="flex-row items-center gap-3">
        <View style={{ opacity: isClosed ? 0.6 : 1 }}>
          <CategoryBadge category={worksite.category} />
        </View>
        <View className="flex-1">
          <Text variant="strong" color={isClosed ? 'muted' : 'foreground'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{status}</Text>
          {location ? (
            <Text variant="caption" numberOfLines={2}>
              {location}
            </Text>
          ) : null}
        </View>
      </View>
      <HazardNotice hazards={worksite.hazards} isCompact />
      <FlagBadges flags={worksite.flags} />
      <View className="flex-row flex-wrap items-baseline gap-x-4">
        {(['live', 'missing'] as const).map((name) => (
          <View key={name} className="flex-row items-baseline gap-1.5">
            <Text
              variant="heading"
              color={name === 'live' && worksite.live?.value ? 'danger' : 'foreground'}
              isNumeric
            >
              {formatCount(worksite[name])}
            </Text>
            <Text variant="caption">{t(`counts.${name}`)}</Text>
          </View>
        ))}
        <Text variant="caption" className="ms-auto">
          {t('common:ago', { age })}
        </Text>
      </View>
    </Card>
  );
}
