import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CategoryBadge } from '@/components/ui/category-badge';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { joinDetails } from '@/lib/text';
import { formatAge, formatInstant, SECOND_MS } from '@/lib/time';
import type { ReportedCount, Worksite } from '@/lib/worksites/types';

import { formatCount, useWorksiteText } from './use-worksite-text';

interface CountRowProps {
  name: 'live' | 'missing' | 'deceased';
  count: ReportedCount | null;
}

function CountRow({ name, count }: CountRowProps) {
  const { t } = useTranslation(['worksites', 'common']);
  const language = useLanguage();
  const now = useNow(SECOND_MS);
  const age = count && formatAge(now - Date.parse(count.time), language);
  const origin = count
    ? joinDetails(
        t(`formKinds.${count.formKind}`),
        formatInstant(count.time, language),
        count.teamIdLabel,
        t(`sources.${count.source}`),
      )
    : t('counts.notReported');

  return (
    <View
      role="group"
      accessible
      testID={`count-${name}`}
      className="flex-row items-center gap-3 border-t border-border py-2.5"
    >
      <Text
        variant="display"
        color={name === 'live' && count?.value ? 'danger' : 'foreground'}
        isNumeric
        className="min-w-11 text-center"
      >
        {formatCount(count)}
      </Text>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="strong">{t(`counts.${name}`)}</Text>
          <Text variant="caption" color="foreground" className="font-semibold">
            {age ? t('common:ago', { age }) : t('common:unknown')}
          </Text>
        </View>
        <Text variant="caption">{origin}</Text>
      </View>
    </View>
  );
}

/** Category, status and every count, each with its age and the form that it comes from. */
export function WorksiteCounts({ worksite }: { worksite: Worksite }) {
  const { t } = useTranslation(['worksites', 'common']);
  const { status } = useWorksiteText(worksite);
  const { category, rescuedCount, recoveredCount } = worksite;
  return (
    <Card className="pb-0">
      <View className="flex-row items-center gap-3 pb-3">
        <CategoryBadge category={category} />
        <View className="flex-1">
          <Text variant="strong">{t(`categories.${category ?? 'unknown'}`)}</Text>
          <Text variant="caption">{status}</Text>
        </View>
      </View>
      <CountRow name="live" count={worksite.live} />
      <CountRow name="missing" count={worksite.missing} />
      <CountRow name="deceased" count={worksite.deceased} />
      {rescuedCount + recoveredCount > 0 ? (
        <View className="gap-2 border-t border-border py-3">
          <View className="flex-row flex-wrap gap-2">
            <StatTile
              value={String(rescuedCount)}
              label={t('totals.rescued')}
              color={rescuedCount > 0 ? 'success' : undefined}
            />
            <StatTile value={String(recoveredCount)} label={t('totals.recovered')} />
          </View>
          <Text variant="caption">{t('counts.notSubtracted')}</Text>
        </View>
      ) : null}
    </Card>
  );
}
