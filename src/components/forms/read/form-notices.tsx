import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { UploadNotice } from '@/components/outbox/upload-notice';
import { Notice } from '@/components/ui/notice';
import type { Annotation } from '@/db/schema/annotations';
import type { FormRecord } from '@/db/schema/forms';
import { useLanguage } from '@/hooks/use-language';
import { getTemplate } from '@/lib/forms/template-registry';
import { formatInstant } from '@/lib/time';
import { useSessionStore } from '@/stores/session-store';

function AnnotationNotice({ annotation }: { annotation: Annotation }) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const { status, authorName, createdAt, note } = annotation;
  if (status !== 'duplicate' && status !== 'void') return null;

  const time = formatInstant(new Date(createdAt), language);
  const explanation = t('annotation.explanation', {
    name: authorName ?? t('annotation.admin'),
    time,
  });
  return (
    <Notice
      tone="warning"
      icon={Ban}
      title={t(`annotation.${status}`)}
      message={note ? `${note}\n${explanation}` : explanation}
    />
  );
}

interface FormNoticesProps {
  form: FormRecord;
  annotation: Annotation | null;
}

/** What a reader must know before trusting the answers. */
export function FormNotices({ form, annotation }: FormNoticesProps) {
  const { t } = useTranslation('forms');
  const isAuthor = useSessionStore(({ user }) => user?.id === form.authorId);
  const isIdentityWithheld = !isAuthor && form.values.isIdentityRequested === true;
  return (
    <>
      {annotation ? <AnnotationNotice annotation={annotation} /> : null}
      {form.correction ? (
        <Notice tone="warning" icon={Pencil} message={t('correction.unfinished')} />
      ) : null}
      {form.state === 'complete' ? <Notice tone="warning" message={t('read.notSent')} /> : null}
      {form.state === 'queued' ? (
        <Notice tone="info" icon={Clock} message={t('read.queued')} />
      ) : null}
      <UploadNotice recordId={form.id} />
      {getTemplate(form.templateId, form.templateVersion) ? null : (
        <Notice tone="info" message={t('read.unknownVersion')} />
      )}
      {isIdentityWithheld ? (
        <Notice tone="info" icon={Lock} message={t('read.identityWithheld')} />
      ) : null}
    </>
  );
}
