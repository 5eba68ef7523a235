import { useRouter } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMarkings } from '@/components/markings/form-markings';
import { PhotoStrip } from '@/components/photos/photo-strip';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { FormRecord } from '@/db/schema/forms';
import { useGoBack } from '@/hooks/use-go-back';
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
  const { t } = useTranslation(['forms', 'common']);
  const { forms } = useServices().repositories;
  const goBack = useGoBack();
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteForm() {
    if (runSave(() => forms.delete(form.id), t('delete.done'))) goBack();
  }

  return (
    <>
      <IconButton icon={Trash} label={t('delete.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('delete.title')}
        message={t(form.revision > 0 ? 'delete.everywhere' : 'delete.onPhone')}
        confirmLabel={t('common:delete')}
        onConfirm={deleteForm}
      />
    </>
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
  const { title, templateName } = summarizeForm(form, language);
  const isEditable = getTemplate(form.templateId, form.templateVersion) !== undefined;
  const hasActions = form.isLocal && (isEditable || form.state === 'complete');
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={templateName}
          actions={form.isLocal ? <DeleteFormButton form={form} /> : null}
        />
      }
      footer={hasActions ? <OwnFormActions form={form} isEditable={isEditable} /> : null}
    >
      <FormSummaryCard form={form} />
      <FormNotices form={form} />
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
  const { t } = useTranslation('forms');
  const form = useLocalQuery({
    key: ['forms', 'one', formId],
    tables: ['forms'],
    read: ({ forms }) => forms.get(formId),
  });
  return form ? (
    <FormDetails form={form} />
  ) : (
    <Screen header={<ScreenHeader title={t('read.title')} />}>
      <EmptyState icon={FileX} title={t('read.missingTitle')} message={t('read.missingMessage')} />
    </Screen>
  );
}
