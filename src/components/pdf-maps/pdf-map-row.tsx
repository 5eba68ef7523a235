import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { RecordRow } from '@/components/ui/record-row';
import type { PdfMap } from '@/db/schema/pdf-maps';
import { useDayLabel } from '@/hooks/use-day-label';
import { formatByteCount } from '@/lib/text';
import { formatTime } from '@/lib/time';

export function PdfMapRow({ pdfMap }: { pdfMap: PdfMap }) {
  const { t } = useTranslation('pdfMaps');
  const getDayLabel = useDayLabel();
  const { title, pageCount, byteCount, addedAt } = pdfMap;
  const facts = [
    pageCount === null ? null : t('list.pageCount', { count: pageCount }),
    formatByteCount(byteCount),
    `${getDayLabel(addedAt)} ${formatTime(addedAt)}`,
  ];
  return (
    <RecordRow
      leading={<IconTile icon={FileText} />}
      title={title}
      details={[facts.filter(Boolean).join(' · ')]}
    />
  );
}
