import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Annotation } from '@/db/schema/annotations';
import type { FormRecord } from '@/db/schema/forms';
import { useLanguage } from '@/hooks/use-language';
import { useLocalQuery } from '@/hooks/use-local-query';
import { getTemplate } from '@/lib/forms/template-registry';
import { formatInstant } from '@/lib/time';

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

function UploadNotice({ state }: { state: FormRecord['state'] }) {
  const { t } = useTranslation('forms');
  const router = useRouter();
  const action = { label: t('read.openOutbox'), onPress: () => router.dismissTo('/outbox') };
  switch (state) {
    case 'complete':
      return <Notice tone="info" message={t('read.notSent')} />;
    case 'queued':
      return <Notice tone="warning" icon={Clock} message={t('read.queued')} action={action} />;
    case 'failed':
      return <Notice tone="danger" message={t('read.failed')} action={action} />;
    default:
      return null;
  }
}

/** What a reader must know before trusting the answers. */
export function FormNotices({ form }: { form: FormRecord }) {
  const { t } = useTranslation('forms');
  const annotation = useLocalQuery({
    key: ['forms', 'annotation', form.id],
    tables: ['annotations'],
    read: ({ annotations }) => annotations.mapEffective().get(form.id) ?? null,
  });
  const isIdentityWithheld =
    !form.isLocal && form.values.isIdentityRequested === true && !('victimName' in form.values);
  return (
    <>
      {annotation ? <AnnotationNotice annotation={annotation} /> : null}
      {form.correction ? (
        <Notice tone="warning" icon={Pencil} message={t('correction.unfinished')} />
      ) : null}
      <UploadNotice state={form.state} />
      {getTemplate(form.templateId, form.templateVersion) ? null : (
        <Notice tone="info" message={t('read.unknownVersion')} />
      )}
      {isIdentityWithheld ? (
        <Notice tone="info" icon={Lock} message={t('read.identityWithheld')} />
      ) : null}
    </>
  );
}
