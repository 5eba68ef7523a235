import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function MarkingNotFound() {
  const { t } = useTranslation('markings');
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => router.dismissTo('/markings')} />
      </EmptyState>
    </Screen>
  );
}
