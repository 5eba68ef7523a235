import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { CategoryBadge } from '@/components/ui/category-badge';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useWorksite } from '@/hooks/use-worksites';
import { joinDetails } from '@/lib/text';
import { formatAge, SECOND_MS } from '@/lib/time';
import type { Worksite } from '@/lib/worksites/types';

import { HazardNotice } from './hazard-notice';
import { useWorksiteActions } from './use-worksite-actions';
import { formatCount, useWorksiteText } from './use-worksite-text';
import { FlagBadges } from './worksite-flags';

function SummaryBody({ worksite }: { worksite: Worksite }) {
  const { t } = useTranslation(['worksites', 'common']);
  const language = useLanguage();
  const now = useNow(SECOND_MS);
  const { title, status, building, distance } = useWorksiteText(worksite);
  const actions = useWorksiteActions(worksite.key);

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <CategoryBadge category={worksite.category} />
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{joinDetails(building, distance, status)}</Text>
        </View>
      </View>
      <HazardNotice hazards={worksite.hazards} isCompact />
      <FlagBadges flags={worksite.flags} />
      <View className="flex-row flex-wrap gap-2">
        {(['live', 'missing', 'deceased'] as const).map((name) => {
          const count = worksite[name];
          const age = count && formatAge(now - Date.parse(count.time), language);
          return (
            <StatTile
              key={name}
              value={formatCount(count)}
              label={t(`counts.${name}`)}
              detail={age ? t('common:ago', { age }) : t('common:unknown')}
              color={name === 'live' && count?.value ? 'danger' : undefined}
            />
          );
        })}
      </View>
      <ButtonRow>
        <Button variant="secondary" label={t('actions.open')} onPress={actions.openWorksite} />
        <Button label={t('actions.report')} onPress={() => actions.startForm('report')} />
      </ButtonRow>
    </View>
  );
}

/** The body of the map's sheet for a worksite. */
export function WorksiteSummary({ worksiteKey }: { worksiteKey: string }) {
  const worksite = useWorksite(worksiteKey);
  return worksite ? <SummaryBody worksite={worksite} /> : null;
}
