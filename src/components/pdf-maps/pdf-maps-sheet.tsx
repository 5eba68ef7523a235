import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { usePdfMaps } from '@/hooks/pdf-maps/use-pdf-maps';

import { PdfDownloadForm } from './pdf-download-form';
import { PdfMapRow } from './pdf-map-row';

const RECENT_MAP_COUNT = 3;

interface PdfMapsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** False on the screen that already lists the saved maps. */
  showsSavedMaps?: boolean;
}

/** Loads a PDF map from a web address, or opens one of the latest. */
export function PdfMapsSheet({ isOpen, onClose, showsSavedMaps = true }: PdfMapsSheetProps) {
  const { t } = useTranslation('pdfMaps');
  const router = useRouter();
  const pdfMaps = usePdfMaps();

  function openMap(pdfMapId: string) {
    onClose();
    router.navigate(`/pdf-maps/${pdfMapId}`);
  }

  function openList() {
    onClose();
    router.navigate('/pdf-maps');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('load')}>
      <PdfDownloadForm onOpenMap={openMap} />
      {showsSavedMaps && pdfMaps.length > 0 ? (
        <View className="gap-2 pt-2">
          <SectionHeading title={t('list.saved')} />
          {pdfMaps.slice(0, RECENT_MAP_COUNT).map((pdfMap) => (
            <Card key={pdfMap.id} onPress={() => openMap(pdfMap.id)}>
              <PdfMapRow pdfMap={pdfMap} />
            </Card>
          ))}
          <Button variant="link" label={t('list.manage')} onPress={openList} />
        </View>
      ) : null}
    </Sheet>
  );
}
