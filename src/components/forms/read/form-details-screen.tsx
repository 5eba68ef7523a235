import { useRouter } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { FormMarkings } from '@/components/markings/form-markings';
import { PhotoStrip } from '@/components/photos/photo-strip';
import { DeleteRecordButton } from '@/components/records/delete-record-button';
import { NotFoundScreen } from '@/components/records/not-found-screen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { canDeleteRecord } from '@/db/records/permissions';
import type { FormRecord } from '@/db/schema/forms';
import { useStoredForm } from '@/hooks/forms/use-stored-form';
import { useLanguage } from '@/hooks/use-language';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useSaveAction } from '@/hooks/use-save-action';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { getTemplate } from '@/lib/forms/template-registry';
import { useServices } from '@/stores/use-services';

import { AnswerSections } from './answer-sections';
import { FormNotices } from './form-notices';
import { FormSummaryCard } from './form-summary-card';

function DeleteFormButton({ form }: { form: FormRecord }) {
  const { t } = useTranslation('forms');
  const { forms } = useServices().repositories;
  return (
    <DeleteRecordButton
      namespace="forms"
      teamNote={t('delete.teamNote')}
      revision={form.revision}
      onDelete={() => forms.delete(form.id)}
    />
  );
}

function OwnFormActions({ form, isEditable }: { form: FormRecord; isEditable: boolean }) {
  const { t } = useTranslation(['forms', 'common']);
  const router = useRouter();
  const { forms } = useServices().repositories;
  const runSave = useSaveAction();
  const editLabel = t(form.revision > 0 ? 'correction.start' : 'common:edit');
  return (
    <ButtonRow>
      {isEditable ? (
        <Button
          variant="secondary"
          icon={Pencil}
          label={form.correction ? t('correction.continue') : editLabel}
          onPress={() => router.navigate({ pathname: '/forms/[id]/edit', params: { id: form.id } })}
        />
      ) : null}
      {form.state === 'complete' ? (
        <Button
          icon={CloudUpload}
          label={t('common:upload')}
          onPress={() => runSave(() => forms.enqueue(form.id))}
        />
      ) : null}
    </ButtonRow>
  );
}

function FormDetails({ form }: { form: FormRecord }) {
  const language = useLanguage();
  const annotation = useLocalQuery({
    key: ['forms', 'annotation', form.id],
    tables: ['annotations'],
    read: ({ annotations }) => annotations.mapEffective().get(form.id) ?? null,
  });
  const { title, templateName } = summarizeForm(form, language);
  const isEditable = getTemplate(form.templateId, form.templateVersion) !== undefined;
  const hasActions = form.isLocal && (isEditable || form.state === 'complete');
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={templateName}
          actions={canDeleteRecord(form) ? <DeleteFormButton form={form} /> : null}
        />
      }
      footer={hasActions ? <OwnFormActions form={form} isEditable={isEditable} /> : null}
    >
      <FormSummaryCard form={form} isExcluded={annotation !== null} />
      <FormNotices form={form} annotation={annotation} />
      <AnswerSections form={form} />
      {form.photos.length > 0 ? (
        <Card>
          <PhotoStrip ownerType="form" ownerId={form.id} photos={form.photos} />
        </Card>
      ) : null}
      <FormMarkings formId={form.id} isEditable={form.isLocal} />
    </Screen>
  );
}

export function FormDetailsScreen({ formId }: { formId: string }) {
  const form = useStoredForm(formId);
  return form ? <FormDetails form={form} /> : <NotFoundScreen listName="forms" />;
}
