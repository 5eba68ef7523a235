import { useUpdateMembership } from '@manager/api/members';
import { ConfirmDialog } from '@manager/components/ui/dialog';
import { TextArea } from '@manager/components/ui/fields';
import { showToast } from '@manager/components/ui/toasts';
import { useState } from 'react';

import type { MembershipUpdate, TeamMember } from '@/api/generated/schema';
import { stripInvalidCharacters } from '@/lib/text';

const MAX_REASON_LENGTH = 500;

interface MemberDialogProps {
  member: TeamMember;
  onClose: () => void;
}

function useMemberDecision({ member, onClose }: MemberDialogProps) {
  const request = useUpdateMembership(member.id);
  // `mutate` skips its callbacks once the reloaded list has unmounted this dialog's row.
  const submitDecision = (update: MembershipUpdate, confirmation: string) =>
    request.mutateAsync(update).then(
      () => {
        showToast(confirmation);
        onClose();
      },
      () => undefined,
    );
  return { dialogProps: { request, onClose }, submitDecision };
}

export function DeclineDialog(props: MemberDialogProps) {
  const { dialogProps, submitDecision } = useMemberDecision(props);
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { displayName } = props.member;
  const declineReason = stripInvalidCharacters(reason).trim();

  return (
    <ConfirmDialog
      {...dialogProps}
      title={`Decline ${displayName}?`}
      confirmLabel="Decline request"
      isDestructive
      onConfirm={() => {
        setIsSubmitted(true);
        if (declineReason === '') return;
        void submitDecision({ state: 'declined', declineReason }, `Declined ${displayName}.`);
      }}
    >
      <TextArea
        label="Reason"
        hint="They see this reason, and can then enter another team code."
        error={isSubmitted && declineReason === '' ? 'Give them a reason.' : undefined}
        maxLength={MAX_REASON_LENGTH}
        data-autofocus
        value={reason}
        onChange={(event) => setReason(event.target.value)}
      />
    </ConfirmDialog>
  );
}

export function RemoveDialog(props: MemberDialogProps) {
  const { dialogProps, submitDecision } = useMemberDecision(props);
  const { displayName } = props.member;
  return (
    <ConfirmDialog
      {...dialogProps}
      title={`Remove ${displayName}?`}
      confirmLabel="Remove member"
      isDestructive
      onConfirm={() => submitDecision({ state: 'removed' }, `Removed ${displayName}.`)}
    >
      <p className="text-muted">
        They lose access to the team and can no longer upload. What they have uploaded stays here.
        Anything unsent stays on their phone, so ask them to sync first.
      </p>
    </ConfirmDialog>
  );
}

export function RoleDialog(props: MemberDialogProps) {
  const { dialogProps, submitDecision } = useMemberDecision(props);
  const { displayName, role } = props.member;
  // Fixed on opening, so that another admin's change cannot reverse what this dialog asks.
  const [isPromotion] = useState(role === 'member');
  const roleName = isPromotion ? 'an admin' : 'a member';
  return (
    <ConfirmDialog
      {...dialogProps}
      title={`Make ${displayName} ${roleName}?`}
      confirmLabel={isPromotion ? 'Make admin' : 'Make member'}
      onConfirm={() =>
        submitDecision(
          { role: isPromotion ? 'teamAdmin' : 'member' },
          `${displayName} is now ${roleName}.`,
        )
      }
    >
      <p className="text-muted">
        Only admins manage members and incidents, read victims’ identity details, and void, move or
        delete anyone’s records.
      </p>
    </ConfirmDialog>
  );
}
