import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useDeleteDraft } from '@/hooks/forms/use-delete-draft';
import { useGoBack } from '@/hooks/use-go-back';
import { useSaveAction } from '@/hooks/use-save-action';
import { readText } from '@/lib/worksites/answers';
import { useServices } from '@/stores/use-services';

import { useEditorContext, useEditorState } from './editor-context';
import type { EditorMode } from './editor-mode';
import { useAnswers } from './use-answers';

const subtitleKeys = ['worksiteId'];

export function EditorHeader({ mode, children }: { mode: EditorMode; children: ReactNode }) {
  const { t } = useTranslation(['forms', 'common']);
  const { forms } = useServices().repositories;
  const { editor, template } = useEditorContext();
  const goBack = useGoBack();
  const isLargeText = useIsLargeText();
  const runSave = useSaveAction();
  const deleteDraft = useDeleteDraft();
  const saveState = useEditorState((state) => state.saveState);
  const worksiteId = readText(useAnswers(subtitleKeys), 'worksiteId');
  const [openSheet, setOpenSheet] = useState<'menu' | 'discard' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function handleDeleteDraft() {
    closeSheet();
    // Stored first, so that Undo brings back the latest answers.
    editor.save();
    editor.abandon();
    deleteDraft(editor.formId);
    goBack();
  }

  function discardCorrection() {
    if (!runSave(() => forms.discardCorrection(editor.formId))) return;
    editor.abandon();
    goBack();
  }

  const isEditingFinishedForm = mode !== 'draft' && saveState !== 'failed';
  const status = isEditingFinishedForm
    ? t('editor.correcting')
    : t(`editor.saveState.${saveState}`);
  return (
    <ScreenHeader
      title={template.name}
      subtitle={worksiteId && !isLargeText ? `${worksiteId} · ${status}` : status}
      actions={
        <IconButton
          icon={EllipsisVertical}
          label={t('common:moreActions')}
          onPress={() => setOpenSheet('menu')}
        />
      }
    >
      {children}
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={template.name}>
        <ListRow
          isDestructive
          icon={Trash}
          trailing={null}
          label={t(mode === 'draft' ? 'list.deleteDraft' : 'correction.discard')}
          onPress={mode === 'draft' ? handleDeleteDraft : () => setOpenSheet('discard')}
        />
      </Sheet>
      <ConfirmSheet
        isDestructive
        title={t('correction.discardTitle')}
        message={t('correction.discardMessage')}
        confirmLabel={t('correction.discard')}
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        onConfirm={discardCorrection}
      />
    </ScreenHeader>
  );
}
