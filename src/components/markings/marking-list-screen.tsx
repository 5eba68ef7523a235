import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import SprayCan from 'lucide-react-native/icons/spray-can';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab, FAB_CLEARANCE } from '@/components/ui/fab';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useMarkings } from '@/hooks/use-markings';

import { MarkingListItem } from './marking-list-item';

const PAGE_SIZE = 50;

export function MarkingListScreen() {
  const { t } = useTranslation('markings');
  const router = useRouter();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const markings = useMarkings(limit);
  const header = <ScreenHeader title={t('title')} />;
  const startMarking = () => router.navigate('/markings/new');

  if (markings.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={SprayCan} title={t('empty.title')} message={t('empty.message')}>
          <Button label={t('new')} onPress={startMarking} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={markings}
        keyExtractor={(marking) => marking.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16, paddingBottom: FAB_CLEARANCE }}
        onEndReached={() => setLimit(markings.length + PAGE_SIZE)}
        renderItem={({ item }) => (
          <View className="pb-2">
            <MarkingListItem marking={item} />
          </View>
        )}
      />
      <Fab label={t('new')} onPress={startMarking} />
    </Screen>
  );
}
