import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/hooks/use-go-back';
import { useSaveAction } from '@/hooks/use-save-action';

interface DeleteRecordButtonProps {
  /** The translation namespace whose `delete` keys name the record. */
  namespace: 'forms' | 'waypoints' | 'markings';
  /** The record's revision, which is 0 until it is first queued. */
  revision: number;
  /** Added to the question when the team loses the record too. */
  teamNote?: string;
  /** Deletes the record. If it throws, the screen stays open. */
  onDelete: () => void;
}

/** The header button of a record's screen. It asks, deletes, and leaves the screen. */
export function DeleteRecordButton(props: DeleteRecordButtonProps) {
  const { namespace, revision, teamNote = '', onDelete } = props;
  const { t } = useTranslation(['common', namespace]);
  const goBack = useGoBack();
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    revision > 0 ? `${t('deletion.forTeam')} ${teamNote}`.trim() : t('deletion.onlyCopy');

  function deleteRecord() {
    if (runSave(onDelete, t(`${namespace}:delete.done`))) goBack();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t(`${namespace}:delete.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`${namespace}:delete.title`)}
        message={message}
        confirmLabel={t('delete')}
        onConfirm={deleteRecord}
      />
    </>
  );
}
