import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useShareDocument } from '@/hooks/tracks/use-share-document';
import { type ExportDocument, exportFormats } from '@/lib/export/export-document';

interface ExportButtonsProps {
  /** Called on a press, so that nothing is read for an export that never happens. */
  createDocument: () => ExportDocument;
  isDisabled?: boolean;
}

export function ExportButtons({ createDocument, isDisabled = false }: ExportButtonsProps) {
  const { t } = useTranslation('tracks');
  const { shareDocument, pendingFormat } = useShareDocument(createDocument);
  return (
    <ButtonRow>
      {exportFormats.map((format) => (
        <Button
          key={format}
          variant="secondary"
          label={t(`export.${format}`)}
          isLoading={pendingFormat === format}
          isDisabled={isDisabled || (pendingFormat !== null && pendingFormat !== format)}
          onPress={() => shareDocument(format)}
        />
      ))}
    </ButtonRow>
  );
}
