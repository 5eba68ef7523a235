import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Pressable } from '@/components/ui/pressable';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePdfMaps } from '@/hooks/pdf-maps/use-pdf-maps';

import { PdfMapMenu } from './pdf-map-menu';
import { PdfMapRow } from './pdf-map-row';
import { PdfMapsSheet } from './pdf-maps-sheet';

export function PdfMapListScreen() {
  const { t } = useTranslation('pdfMaps');
  const router = useRouter();
  const pdfMaps = usePdfMaps();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={<Button icon={Plus} label={t('load')} onPress={() => setIsSheetOpen(true)} />}
    >
      {pdfMaps.length === 0 ? (
        <EmptyState icon={FileText} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      ) : (
        <View className="gap-2">
          {pdfMaps.map((pdfMap) => (
            <Card key={pdfMap.id} className="flex-row items-center p-0 pe-1">
              <Pressable
                className="flex-1 py-3 ps-3"
                onPress={() => router.navigate(`/pdf-maps/${pdfMap.id}`)}
              >
                <PdfMapRow pdfMap={pdfMap} />
              </Pressable>
              <PdfMapMenu pdfMap={pdfMap} />
            </Card>
          ))}
        </View>
      )}
      <PdfMapsSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        showsSavedMaps={false}
      />
    </Screen>
  );
}
