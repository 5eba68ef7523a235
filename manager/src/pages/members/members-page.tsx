import { client, readResponse } from '@manager/api/client';
import { isAwaitingDecision, useMembers } from '@manager/api/members';
import { useSessionMutation } from '@manager/api/session';
import { Page } from '@manager/components/layout/page';
import { Button } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { EmptyState } from '@manager/components/ui/empty-state';
import { ErrorNotice, QueryContent } from '@manager/components/ui/error-state';
import { useTeam } from '@manager/hooks/use-team';
import { Clock, ShieldCheck } from 'lucide-react';

import { MemberTables } from './member-tables';
import { RequestList } from './request-list';
import { TeamCodeCard } from './team-code-card';

function MemberManagement() {
  const membersQuery = useMembers();
  return (
    <QueryContent query={membersQuery}>
      {(members) => (
        <>
          <div className="grid gap-4 lg:grid-cols-[1fr_21rem]">
            <RequestList members={members.filter(isAwaitingDecision)} />
            <TeamCodeCard />
          </div>
          <MemberTables members={members} />
        </>
      )}
    </QueryContent>
  );
}

function AdminRoleRequest() {
  const { teamId, membership } = useTeam();
  const requestRole = useSessionMutation(() =>
    readResponse(
      client.POST('/api/v1/teams/{teamId}/admin-request', { params: { path: { teamId } } }),
    ),
  );

  if (membership.adminRequestedAt) {
    return (
      <EmptyState
        icon={Clock}
        title="You have asked for the admin role"
        message="This page lists the members as soon as an admin grants it."
      />
    );
  }
  return (
    <EmptyState
      icon={ShieldCheck}
      title="Only admins manage members"
      message="Admins approve requests, change roles and hold the team code. If that is your job, ask for the role."
      action={
        <div className="flex flex-col items-center gap-3">
          <Button
            variant="primary"
            isPending={requestRole.isPending}
            onClick={() => requestRole.mutate()}
          >
            Request admin role
          </Button>
          <ErrorNotice error={requestRole.error} />
        </div>
      }
    />
  );
}

export function MembersPage() {
  const { isAdmin, membership } = useTeam();
  return (
    <Page title="Members" subtitle={membership.team.name}>
      {isAdmin ? (
        <MemberManagement />
      ) : (
        <Card isFlush>
          <AdminRoleRequest />
        </Card>
      )}
    </Page>
  );
}
