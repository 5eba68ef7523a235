import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { RecordRow } from '@/components/ui/record-row';
import type { PdfMap } from '@/db/schema/pdf-maps';
import { useLanguage } from '@/hooks/use-language';
import { useTimeLabel } from '@/hooks/use-time-label';
import { formatByteCount, joinDetails } from '@/lib/text';

export function PdfMapRow({ pdfMap }: { pdfMap: PdfMap }) {
  const { t } = useTranslation('pdfMaps');
  const language = useLanguage();
  const getTimeLabel = useTimeLabel();
  const { title, pageCount, byteCount, addedAt } = pdfMap;
  const facts = joinDetails(
    pageCount === null ? null : t('list.pageCount', { count: pageCount }),
    formatByteCount(byteCount, language),
    getTimeLabel(addedAt),
  );
  return <RecordRow leading={<IconTile icon={FileText} />} title={title} details={[facts]} />;
}
