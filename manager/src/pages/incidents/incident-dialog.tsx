import { useSaveIncident } from '@manager/api/incidents';
import { ConfirmDialog } from '@manager/components/ui/dialog';
import { Checkbox, TextField } from '@manager/components/ui/fields';
import { Notice } from '@manager/components/ui/notice';
import { showToast } from '@manager/components/ui/toasts';
import { useTeam } from '@manager/hooks/use-team';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import type { IncidentSummary } from '@/api/generated/schema';
import { stripInvalidCharacters } from '@/lib/text';

const MAX_NAME_LENGTH = 80;

interface IncidentDialogProps {
  /** The incident to edit. Without it the dialog starts the next one. */
  incident?: IncidentSummary;
  onClose: () => void;
}

export function IncidentDialog({ incident, onClose }: IncidentDialogProps) {
  const { teamId, membership } = useTeam();
  const navigate = useNavigate();
  const saveIncident = useSaveIncident(teamId, incident?.id);
  const [nameText, setNameText] = useState(incident?.name ?? '');
  const [isExercise, setIsExercise] = useState(incident?.isExercise ?? false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = stripInvalidCharacters(nameText).trim();

  function handleSaved() {
    showToast(incident ? 'Saved the incident.' : `${name} is now the current incident.`);
    onClose();
    if (!incident) void navigate('/incidents', { replace: true });
  }

  return (
    <ConfirmDialog
      title={incident ? 'Edit incident' : 'Start the next incident'}
      confirmLabel={incident ? 'Save' : 'Start incident'}
      request={saveIncident}
      onClose={onClose}
      onConfirm={() => {
        setIsSubmitted(true);
        if (name !== '') saveIncident.mutate({ name, isExercise }, { onSuccess: handleSaved });
      }}
    >
      <TextField
        label="Incident name"
        error={isSubmitted && name === '' ? 'Give the incident a name.' : undefined}
        maxLength={MAX_NAME_LENGTH}
        data-autofocus
        value={nameText}
        onChange={(event) => setNameText(event.target.value)}
      />
      <Checkbox
        label="This is an exercise"
        hint="Every screen is then labelled, here and on the phones."
        checked={isExercise}
        onChange={(event) => setIsExercise(event.target.checked)}
      />
      {incident ? null : (
        <Notice tone="warning" title="This cannot be undone">
          Every phone switches to the new incident, and every record that arrives from now on goes
          into it. {membership.team.currentIncident.name} stays readable.
        </Notice>
      )}
    </ConfirmDialog>
  );
}
