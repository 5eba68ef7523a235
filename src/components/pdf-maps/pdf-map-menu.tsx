import { useTranslation } from 'react-i18next';

import { RenameDeleteMenu } from '@/components/ui/rename-delete-menu';
import type { PdfMap } from '@/db/schema/pdf-maps';
import { useSaveAction } from '@/hooks/use-save-action';
import { MAX_PDF_TITLE_LENGTH } from '@/lib/pdf/pdf-source';
import { useServices } from '@/stores/use-services';

interface PdfMapMenuProps {
  pdfMap: PdfMap;
  onDeleted?: () => void;
}

export function PdfMapMenu({ pdfMap, onDeleted }: PdfMapMenuProps) {
  const { t } = useTranslation('pdfMaps');
  const runSave = useSaveAction();
  const { repositories } = useServices();

  function deleteMap() {
    if (runSave(() => repositories.pdfMaps.delete(pdfMap.id), t('delete.done'))) onDeleted?.();
  }

  return (
    <RenameDeleteMenu
      buttonLabel={t('list.actions', { title: pdfMap.title })}
      name={pdfMap.title}
      maxNameLength={MAX_PDF_TITLE_LENGTH}
      renameTitle={t('rename.title')}
      deleteTitle={t('delete.title')}
      deleteMessage={t('delete.message')}
      onRename={(title) => repositories.pdfMaps.update(pdfMap.id, { title })}
      onDelete={deleteMap}
    />
  );
}
