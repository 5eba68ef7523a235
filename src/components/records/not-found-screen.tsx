import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

interface NotFoundScreenProps {
  /** Names both the translation namespace and the route of the list. */
  listName: 'forms' | 'waypoints' | 'tracks' | 'markings' | 'worksites';
}

/** Replaces the screen of a record that is not on this phone, and leads to its list. */
export function NotFoundScreen({ listName }: NotFoundScreenProps) {
  const { t } = useTranslation(listName);
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => router.dismissTo(`/${listName}`)} />
      </EmptyState>
    </Screen>
  );
}
