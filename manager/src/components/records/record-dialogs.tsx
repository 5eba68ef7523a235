import { useMoveRecord, useRecordMutation } from '@manager/api/mutations';
import { ConfirmDialog } from '@manager/components/ui/dialog';
import { SelectField, TextArea } from '@manager/components/ui/fields';
import { showToast } from '@manager/components/ui/toasts';
import { useTeam } from '@manager/hooks/use-team';
import { createId } from '@manager/lib/create-id';
import { useState } from 'react';

import type { AnnotationStatus, RecordType } from '@/api/generated/schema';
import { stripInvalidCharacters } from '@/lib/text';

const MAX_NOTE_LENGTH = 500;

interface RecordDialogProps {
  recordType: RecordType;
  recordId: string;
  onClose: () => void;
}

export const annotationActions: Record<AnnotationStatus, { label: string; effect: string }> = {
  duplicate: {
    label: 'Mark duplicate',
    effect:
      'For a form that repeats another one. It stays visible, dimmed, and leaves the totals and its worksite’s counts. You can restore it.',
  },
  void: {
    label: 'Mark void',
    effect:
      'For a form that is wrong. It stays visible, dimmed, and leaves the totals and its worksite’s counts. You can restore it.',
  },
  resolved: {
    label: 'Mark resolved',
    effect: 'The waypoint stays on every map, dimmed. You can restore it.',
  },
  active: { label: 'Restore', effect: 'It is shown and counted as it was before.' },
};

export function AnnotateRecordDialog({
  recordType,
  recordId,
  status,
  onClose,
}: RecordDialogProps & { status: AnnotationStatus }) {
  const annotate = useRecordMutation();
  const [note, setNote] = useState('');
  const { label, effect } = annotationActions[status];

  function submitAnnotation() {
    const payload = {
      targetRecordId: recordId,
      status,
      note: stripInvalidCharacters(note).trim(),
      createdAt: new Date().toISOString(),
    };
    annotate.mutate(
      { operation: 'upsert', recordType: 'annotation', recordId: createId(), revision: 1, payload },
      {
        onSuccess: () => {
          showToast(
            `The ${recordType} is ${status === 'active' ? 'restored' : `marked ${status}`}.`,
          );
          onClose();
        },
      },
    );
  }

  return (
    <ConfirmDialog
      title={`${label}?`}
      confirmLabel={label}
      request={annotate}
      onConfirm={submitAnnotation}
      onClose={onClose}
    >
      <p className="text-muted">{effect}</p>
      <TextArea
        label="Note"
        hint="Optional. The whole team can read it."
        maxLength={MAX_NOTE_LENGTH}
        data-autofocus
        value={note}
        onChange={(event) => setNote(event.target.value)}
      />
    </ConfirmDialog>
  );
}

export function MoveRecordDialog({ recordType, recordId, onClose }: RecordDialogProps) {
  const { incident, incidents } = useTeam();
  const moveRecord = useMoveRecord(recordId);
  const otherIncidents = incidents.filter(({ id }) => id !== incident.id);
  const [targetId, setTargetId] = useState(otherIncidents[0]?.id ?? '');

  return (
    <ConfirmDialog
      title={`Move this ${recordType}?`}
      confirmLabel={`Move ${recordType}`}
      request={moveRecord}
      onClose={onClose}
      onConfirm={() =>
        moveRecord.mutate(targetId, {
          onSuccess: () => {
            showToast(`Moved the ${recordType}.`);
            onClose();
          },
        })
      }
    >
      <p className="text-muted">
        It leaves the lists, map and totals of {incident.name}, with everything attached to it.
      </p>
      <SelectField
        label="To incident"
        data-autofocus
        options={otherIncidents.map(({ id, name }) => ({ value: id, label: name }))}
        value={targetId}
        onChange={setTargetId}
      />
    </ConfirmDialog>
  );
}

export function DeleteRecordDialog({
  recordType,
  recordId,
  onClose,
  onDeleted = onClose,
}: RecordDialogProps & { onDeleted?: () => void }) {
  const deleteRecord = useRecordMutation();
  return (
    <ConfirmDialog
      title={`Delete this ${recordType}?`}
      confirmLabel={`Delete ${recordType}`}
      isDestructive
      request={deleteRecord}
      onClose={onClose}
      onConfirm={() =>
        deleteRecord.mutate(
          { operation: 'delete', recordType, recordId, revision: 0 },
          {
            onSuccess: () => {
              showToast(`Deleted the ${recordType}.`);
              onDeleted();
            },
          },
        )
      }
    >
      <p className="text-muted">
        It is removed from the server and from the team’s phones. This cannot be undone.
        {recordType === 'form' ? ' To keep a trace of a wrong form, mark it void instead.' : null}
      </p>
    </ConfirmDialog>
  );
}
