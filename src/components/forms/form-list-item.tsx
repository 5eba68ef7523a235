import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { AnnotationStatus } from '@/api/generated/schema';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import type { FormRecord } from '@/db/schema/forms';
import { useLanguage } from '@/hooks/use-language';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { joinDetails } from '@/lib/text';
import { formatTime } from '@/lib/time';

import { FormIcon } from './form-icon';

interface FormListItemProps {
  form: FormRecord;
  annotationStatus?: AnnotationStatus;
}

function FormBadge({ form, annotationStatus }: FormListItemProps) {
  const { t } = useTranslation('forms');
  if (annotationStatus === 'duplicate' || annotationStatus === 'void') {
    return <Badge tone="neutral" icon={Ban} label={t(`annotation.${annotationStatus}`)} />;
  }
  // A form from another phone is always uploaded, so the badge would say nothing.
  if (!form.isLocal) return null;
  return form.correction && form.state !== 'failed' ? (
    <Badge tone="warning" icon={Pencil} label={t('list.correcting')} />
  ) : (
    <StatusBadge state={form.state} />
  );
}

/** A form's card. It opens a draft for editing and any other form for reading. */
export function FormListItem({ form, annotationStatus }: FormListItemProps) {
  const router = useRouter();
  const language = useLanguage();
  const { title, templateName, detail } = summarizeForm(form, language);
  const pathname = form.state === 'draft' ? '/forms/[id]/edit' : '/forms/[id]';
  const detailLine = joinDetails(detail, formatTime(form.updatedAt));
  const typeLine =
    form.isLocal || !form.authorName ? templateName : `${templateName} · ${form.authorName}`;
  return (
    <Card
      onPress={() => router.navigate({ pathname, params: { id: form.id } })}
      className={annotationStatus ? 'border-dashed border-outline' : undefined}
    >
      <RecordRow
        leading={<FormIcon form={form} isExcluded={Boolean(annotationStatus)} />}
        // A line break must not part a victim's number from its word.
        title={title.replace(/ (?=\d+$)/, '\u00A0')}
        details={[typeLine, detailLine]}
        trailing={<FormBadge form={form} annotationStatus={annotationStatus} />}
      />
    </Card>
  );
}
