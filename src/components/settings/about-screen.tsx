import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '@/components/shell/brand-mark';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';

const creditKeys = ['forms', 'icons', 'maps', 'typeface', 'translations'] as const;

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'auth']);
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View className="items-center gap-1 rounded-card bg-banner p-6">
        <BrandMark size={64} />
        <Text variant="title" color="onBanner" className="pt-2">
          Sectormark
        </Text>
        <Text variant="caption" color="onBannerMuted" className="text-center">
          {t('auth:tagline')}
        </Text>
        <Text variant="caption" color="onBannerMuted">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <SectionHeading title={t('about.credits')} />
      <ListGroup>
        {creditKeys.map((key) => (
          <ListRow key={key} label={t(`about.${key}`)} description={t(`about.${key}Credit`)} />
        ))}
      </ListGroup>
    </Screen>
  );
}
