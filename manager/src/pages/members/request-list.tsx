import { describeError } from '@manager/api/errors';
import { useUpdateMembership } from '@manager/api/members';
import { Avatar } from '@manager/components/ui/avatar';
import { Badge } from '@manager/components/ui/badge';
import { Button } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { DialogButton } from '@manager/components/ui/dialog-button';
import { AgeText } from '@manager/components/ui/time-text';
import { TitleCell } from '@manager/components/ui/title-cell';
import { showToast } from '@manager/components/ui/toasts';
import { Check, ShieldCheck, UserCheck } from 'lucide-react';

import type { MembershipUpdate, TeamMember } from '@/api/generated/schema';

import { DeclineDialog, RoleDialog } from './member-dialogs';

function RequestActions({ member }: { member: TeamMember }) {
  const request = useUpdateMembership(member.id);
  const { displayName } = member;
  const submitDecision = (update: MembershipUpdate, confirmation: string) =>
    request.mutateAsync(update).then(
      () => showToast(confirmation),
      (error: Error) => showToast(describeError(error), 'danger'),
    );

  if (member.state === 'pending') {
    return (
      <>
        <DialogButton renderDialog={(close) => <DeclineDialog member={member} onClose={close} />}>
          Decline
        </DialogButton>
        <Button
          variant="primary"
          icon={Check}
          isPending={request.isPending}
          onClick={() => submitDecision({ state: 'approved' }, `Approved ${displayName}.`)}
        >
          Approve
        </Button>
      </>
    );
  }
  return (
    <>
      <Button
        isPending={request.isPending}
        onClick={() => submitDecision({ role: 'member' }, `${displayName} stays a member.`)}
      >
        Keep as member
      </Button>
      <DialogButton
        variant="primary"
        icon={ShieldCheck}
        renderDialog={(close) => <RoleDialog member={member} onClose={close} />}
      >
        Make admin
      </DialogButton>
    </>
  );
}

function RequestItem({ member }: { member: TeamMember }) {
  const isJoinRequest = member.state === 'pending';
  const requestedAt = (isJoinRequest ? null : member.adminRequestedAt) ?? member.requestedAt;
  return (
    <li className="flex flex-wrap items-center justify-between gap-3 border-t px-4 py-3">
      <TitleCell
        symbol={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={
          <>
            {member.email} · asked {isJoinRequest ? 'to join' : 'for the admin role'}{' '}
            <AgeText instant={requestedAt} />
          </>
        }
      />
      <div className="flex gap-2">
        <RequestActions member={member} />
      </div>
    </li>
  );
}

export function RequestList({ members }: { members: TeamMember[] }) {
  const countBadge = <Badge tone="danger">{members.length} waiting</Badge>;
  return (
    <Card title="Requests" isFlush accessory={members.length > 0 ? countBadge : null}>
      {members.length > 0 ? (
        <ul aria-label="Requests">
          {members.map((member) => (
            <RequestItem key={member.id} member={member} />
          ))}
        </ul>
      ) : (
        <div className="m-auto flex max-w-sm flex-col items-center gap-1 px-4 pb-6 text-center">
          <UserCheck size={28} className="mb-1 text-muted" />
          <p className="font-semibold">Nobody is waiting</p>
          <p className="text-muted">
            A request appears here when someone enters the team code, or asks to be an admin.
          </p>
        </div>
      )}
    </Card>
  );
}
