import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePdfMaps } from '@/hooks/pdf-maps/use-pdf-maps';
import { useGoBack } from '@/hooks/use-go-back';
import { useServices } from '@/stores/use-services';

import { PdfMapMenu } from './pdf-map-menu';
import { type PdfMapFailure, PdfPageView } from './pdf-page-view';

/** A PDF is not georeferenced, so this screen has no map layers, position or coordinates. */
export function PdfMapScreen({ pdfMapId }: { pdfMapId: string }) {
  const { t } = useTranslation(['pdfMaps', 'common']);
  const goBack = useGoBack();
  const { pdfMapLibrary } = useServices();
  const pdfMap = usePdfMaps().find(({ id }) => id === pdfMapId);
  const [failure, setFailure] = useState<PdfMapFailure | null>(null);

  function handleFailure(reason: PdfMapFailure) {
    setFailure(reason);
    if (reason === 'encrypted' || reason === 'damaged') pdfMapLibrary.markUnreadable(pdfMapId);
  }

  const header = (
    <ScreenHeader
      title={pdfMap?.title ?? t('pdfMap')}
      subtitle={pdfMap && !failure ? t('viewer.subtitle') : undefined}
      actions={pdfMap ? <PdfMapMenu pdfMap={pdfMap} onDeleted={goBack} /> : null}
    />
  );

  if (pdfMap && !failure) {
    return (
      <Screen header={header} isScrollable={false}>
        <PdfPageView pdfMap={pdfMap} onFailure={handleFailure} />
      </Screen>
    );
  }

  const reason = failure ?? 'missing';
  const footer =
    pdfMap && reason !== 'missing' ? (
      <Button label={t('common:retry')} onPress={() => setFailure(null)} />
    ) : (
      <Button variant="secondary" label={t('common:close')} onPress={goBack} />
    );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        icon={reason === 'encrypted' ? FileLock : FileX}
        tone="warning"
        title={t(`failures.${reason}.title`)}
        message={t(`failures.${reason}.message`)}
      />
    </Screen>
  );
}
