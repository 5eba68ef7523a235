import { Avatar } from '@manager/components/ui/avatar';
import { Badge } from '@manager/components/ui/badge';
import { Card } from '@manager/components/ui/card';
import { DialogButton } from '@manager/components/ui/dialog-button';
import { type Column, Table } from '@manager/components/ui/table';
import { AgeText, InstantText } from '@manager/components/ui/time-text';
import { TitleCell } from '@manager/components/ui/title-cell';
import { ShieldCheck, ShieldOff, UserMinus, UserX } from 'lucide-react';

import type { TeamMember } from '@/api/generated/schema';

import { RemoveDialog, RoleDialog } from './member-dialogs';

function DecisionText({ member: { decidedAt, decidedByName } }: { member: TeamMember }) {
  if (decidedAt === null) return null;
  return (
    <>
      <p className="user-text">{decidedByName ?? 'Operator or former admin'}</p>
      <p className="text-caption text-muted">
        <InstantText instant={decidedAt} />
      </p>
    </>
  );
}

function MemberActions({ member }: { member: TeamMember }) {
  return (
    <div className="flex justify-end max-sm:flex-col">
      <DialogButton
        variant="ghost"
        icon={member.role === 'member' ? ShieldCheck : ShieldOff}
        className="!px-3"
        renderDialog={(close) => <RoleDialog member={member} onClose={close} />}
      >
        <span className="max-lg:sr-only">
          {member.role === 'member' ? 'Make admin' : 'Make member'}
        </span>
      </DialogButton>
      <DialogButton
        variant="ghost"
        icon={UserMinus}
        className="!px-3 !text-danger"
        renderDialog={(close) => <RemoveDialog member={member} onClose={close} />}
      >
        <span className="max-lg:sr-only">Remove</span>
      </DialogButton>
    </div>
  );
}

const nameColumn: Column<TeamMember> = {
  header: 'Name',
  renderCell: ({ displayName, email }) => (
    <TitleCell symbol={<Avatar name={displayName} />} title={displayName} subtitle={email} />
  ),
};

const decisionColumn: Column<TeamMember> = {
  header: 'Decided by',
  className: 'max-lg:hidden',
  renderCell: (member) => <DecisionText member={member} />,
};

const memberColumns: Column<TeamMember>[] = [
  nameColumn,
  {
    header: 'Role',
    renderCell: ({ role }) =>
      role === 'teamAdmin' ? (
        <Badge tone="info" icon={ShieldCheck}>
          Admin
        </Badge>
      ) : (
        <Badge>Member</Badge>
      ),
  },
  {
    header: 'Last sync',
    className: 'max-sm:hidden',
    renderCell: ({ lastSyncAt }) =>
      lastSyncAt ? <AgeText instant={lastSyncAt} /> : <span className="text-muted">Never</span>,
  },
  decisionColumn,
  {
    header: 'Actions',
    isHeaderHidden: true,
    renderCell: (member) => <MemberActions member={member} />,
  },
];

const formerMemberColumns: Column<TeamMember>[] = [
  nameColumn,
  {
    header: 'State',
    renderCell: ({ state }) =>
      state === 'declined' ? (
        <Badge icon={UserX}>Declined</Badge>
      ) : (
        <Badge icon={UserMinus}>Removed</Badge>
      ),
  },
  {
    header: 'Reason',
    className: 'max-w-sm',
    renderCell: ({ declineReason }) => <p className="user-text">{declineReason}</p>,
  },
  decisionColumn,
];

export function MemberTables({ members }: { members: TeamMember[] }) {
  const sortedMembers = members.toSorted((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
  const approvedMembers = sortedMembers.filter(({ state }) => state === 'approved');
  const formerMembers = sortedMembers.filter(
    ({ state }) => state === 'declined' || state === 'removed',
  );
  return (
    <>
      <Card title="Team" isFlush accessory={<Badge>{approvedMembers.length} approved</Badge>}>
        <Table
          label="Team members"
          columns={memberColumns}
          rows={approvedMembers}
          getRowKey={({ id }) => id}
        />
      </Card>
      {formerMembers.length > 0 ? (
        <Card title="Declined and removed" isFlush>
          <Table
            label="Declined and removed"
            columns={formerMemberColumns}
            rows={formerMembers}
            getRowKey={({ id }) => id}
          />
        </Card>
      ) : null}
    </>
  );
}
