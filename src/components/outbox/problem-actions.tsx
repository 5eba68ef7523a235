import { type Href, useRouter } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { RecordReference } from '@/db/repositories/outbox';
import { useSaveAction } from '@/hooks/use-save-action';
import { needsNewRecord, type UploadProblem } from '@/services/outbox/outbox-entries';
import { useServices } from '@/stores/use-services';

const contentProblems: UploadProblem[] = [
  'invalid',
  'tooLarge',
  'conflict',
  'photoMissing',
  'photoRefused',
];

interface ProblemActionsProps {
  record: RecordReference;
  problem: UploadProblem;
  editHref?: Href;
  /** Asks whether to delete the record. */
  onDelete: () => void;
}

/** The ways out of a failed upload. */
export function ProblemActions({ record, problem, editHref, onDelete }: ProblemActionsProps) {
  const { t } = useTranslation(['outbox', 'common']);
  const router = useRouter();
  const { repositories, teamSync, uploadQueue } = useServices();
  const runSave = useSaveAction();
  const { recordType, recordId } = record;
  const deleteButton = (
    <Button
      variant="dangerLink"
      className="min-h-[54px]"
      label={t('common:delete')}
      onPress={onDelete}
    />
  );

  function handleDismiss() {
    if (runSave(() => repositories.transfers.discardDelete(recordId))) void teamSync.sync();
  }

  if (problem === 'deleteRefused') {
    return <Button variant="secondary" label={t('actions.keepRecord')} onPress={handleDismiss} />;
  }
  if (needsNewRecord(problem)) {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          icon={CopyPlus}
          label={t('actions.saveAsNew')}
          onPress={() =>
            runSave(() => repositories.transfers.saveAsNew(recordType, recordId), t('savedAsNew'))
          }
        />
        {deleteButton}
      </ButtonRow>
    );
  }

  const isContentProblem = contentProblems.includes(problem);
  return (
    <ButtonRow>
      {isContentProblem && editHref ? (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('actions.correct')}
          onPress={() => router.navigate(editHref)}
        />
      ) : null}
      <Button
        variant="secondary"
        icon={RotateCw}
        label={t('common:retry')}
        onPress={() => runSave(() => uploadQueue.retryRecord(recordId))}
      />
      {isContentProblem && !editHref ? deleteButton : null}
    </ButtonRow>
  );
}
