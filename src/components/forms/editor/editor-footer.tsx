import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/use-go-back';
import { useSaveAction } from '@/hooks/use-save-action';
import { type Confirmation, findConfirmation } from '@/lib/forms/confirmations';
import { showToast } from '@/stores/toast-store';

import { useEditorContext, useEditorState } from './editor-context';
import type { EditorMode } from './editor-mode';

/** The chips count errors too, but only some of them fit on the screen. */
function ErrorCount() {
  const { t } = useTranslation('forms');
  const count = useEditorState(({ progress }) => progress.shownErrors.size);
  return count > 0 ? (
    <Text variant="caption" color="danger" className="-mt-1 text-center font-semibold">
      {t('editor.errorCount', { count })}
    </Text>
  ) : null;
}

interface EditorFooterProps {
  mode: EditorMode;
  onShowField: (path: string) => void;
}

export function EditorFooter({ mode, onShowField }: EditorFooterProps) {
  const { t } = useTranslation('forms');
  const router = useRouter();
  const goBack = useGoBack();
  const runSave = useSaveAction();
  const { editor, template } = useEditorContext();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function saveAndLeave() {
    const isSaved = editor.save();
    void notificationAsync(NotificationFeedbackType[isSaved ? 'Success' : 'Error']);
    if (!isSaved) return;
    showToast({ tone: 'success', message: t(`editor.modes.${mode}.saved`) });
    goBack();
  }

  function completeForm() {
    if (!runSave(editor.complete)) return;
    const href = { pathname: '/forms/[id]', params: { id: editor.formId } } as const;
    // `dismissTo` matches any form's screen, and would close the worksite that a draft came from.
    if (mode === 'draft') router.replace(href);
    else router.dismissTo(href);
  }

  function requestCompletion() {
    const errors = editor.revealErrors();
    if (errors[0]) {
      editor.save();
      onShowField(errors[0].path);
      void notificationAsync(NotificationFeedbackType.Error);
      AccessibilityInfo.announceForAccessibility(t('editor.errorCount', { count: errors.length }));
      return;
    }
    const nextConfirmation = findConfirmation(template, editor.getValues());
    if (!nextConfirmation) return completeForm();
    // The answer in question is on screen if the user declines.
    onShowField(nextConfirmation.fieldKey);
    setConfirmation(nextConfirmation);
  }

  return (
    <>
      <ErrorCount />
      <ButtonRow>
        <Button variant="secondary" label={t(`editor.modes.${mode}.save`)} onPress={saveAndLeave} />
        <Button
          icon={mode === 'correction' ? CloudUpload : Check}
          label={t(`editor.modes.${mode}.complete`)}
          onPress={requestCompletion}
        />
      </ButtonRow>
      {confirmation ? (
        <ConfirmSheet
          isOpen
          isDestructive
          onClose={() => setConfirmation(null)}
          title={t(`confirmations.${confirmation.code}.title`)}
          message={t(`confirmations.${confirmation.code}.message`)}
          confirmLabel={t(`confirmations.${confirmation.code}.confirm`)}
          cancelLabel={t('confirmations.checkAgain')}
          onConfirm={completeForm}
        />
      ) : null}
    </>
  );
}
