import { useSnapshot } from '@manager/api/snapshot';
import { Badge } from '@manager/components/ui/badge';
import { Notice } from '@manager/components/ui/notice';
import { formatAuthor, formatDateTime } from '@manager/lib/format';
import {
  annotationLabels,
  getEffectiveAnnotation,
  listRecordWarnings,
  type RecordItem,
  type RecordWarning,
} from '@manager/lib/record-warnings';
import { Ban, CircleCheck, TriangleAlert } from 'lucide-react';

import type { AnnotationRecord } from '@/api/generated/schema';

function getAnnotationIcon({ status }: AnnotationRecord) {
  return status === 'resolved' ? CircleCheck : Ban;
}

function useRecordWarnings(item: RecordItem): RecordWarning[] {
  return listRecordWarnings(item, useSnapshot()?.worksitesByFormId.get(item.id));
}

interface StatusBadgesProps {
  annotation?: AnnotationRecord;
  warnings: RecordWarning[];
}

export function StatusBadges({ annotation, warnings }: StatusBadgesProps) {
  if (!annotation && warnings.length === 0) return null;
  return (
    <div className="mt-1 flex flex-wrap gap-1">
      {annotation ? (
        <Badge icon={getAnnotationIcon(annotation)}>{annotationLabels[annotation.status]}</Badge>
      ) : null}
      {warnings.map(({ title }) => (
        <Badge key={title} tone="warning" icon={TriangleAlert}>
          {title}
        </Badge>
      ))}
    </div>
  );
}

export function RecordBadges({ item }: { item: RecordItem }) {
  return (
    <StatusBadges annotation={getEffectiveAnnotation(item)} warnings={useRecordWarnings(item)} />
  );
}

export function WarningNotices({ warnings }: { warnings: RecordWarning[] }) {
  return warnings.map(({ title, detail }) => (
    <Notice key={title} tone="warning" title={title}>
      {detail}
    </Notice>
  ));
}

export function RecordNotices({ item }: { item: RecordItem }) {
  const annotation = getEffectiveAnnotation(item);
  return (
    <>
      {annotation ? (
        <Notice
          tone="info"
          icon={getAnnotationIcon(annotation)}
          title={`Marked ${annotation.status} by ${formatAuthor(annotation)}, ${formatDateTime(annotation.receivedAt)}`}
        >
          {annotation.note ? <p className="user-text">{annotation.note}</p> : null}
          {annotation.status === 'resolved' ? null : <p>It is left out of all totals.</p>}
        </Notice>
      ) : null}
      <WarningNotices warnings={useRecordWarnings(item)} />
    </>
  );
}
