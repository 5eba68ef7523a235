import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';

import { useEditorContext, useEditorState } from './editor-context';

/** Says that the last save failed, and asks before the unsaved answers are left behind. */
export function SaveFailureNotice() {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useNavigation();
  const { editor } = useEditorContext();
  const hasFailed = useEditorState(({ saveState }) => saveState === 'failed');
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasFailed, ({ data: { action } }) => {
    if (editor.save()) navigation.dispatch(action);
    else setLeaveAction(action);
  });

  if (!hasFailed) return null;
  return (
    <>
      <Notice
        tone="danger"
        message={t('common:saveFailed')}
        action={{ label: t('common:retry'), onPress: editor.save }}
      />
      <ConfirmSheet
        isDestructive
        isOpen={leaveAction !== null}
        onClose={() => setLeaveAction(null)}
        title={t('editor.leaveTitle')}
        message={t('editor.leaveMessage')}
        confirmLabel={t('editor.leave')}
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
      />
    </>
  );
}
