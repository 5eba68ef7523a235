import { client, readResponse } from '@manager/api/client';
import { type Session, useSessionMutation } from '@manager/api/session';
import { TextField } from '@manager/components/ui/fields';
import { Notice } from '@manager/components/ui/notice';
import { RequestForm } from '@manager/components/ui/request-form';
import { useAccountForm } from '@manager/hooks/use-account-form';
import { useSignOutAction } from '@manager/hooks/use-sign-out-action';
import { Clock } from 'lucide-react';
import { Navigate, useOutletContext } from 'react-router';

import type { CurrentMembership, JoinRequest } from '@/api/generated/schema';
import { joinTeamSchema } from '@/lib/account-schemas';

import { AuthLayout } from './auth-layout';

function MembershipNotice({ membership }: { membership: CurrentMembership }) {
  const { state, team, declineReason } = membership;
  if (state === 'pending') {
    return (
      <Notice tone="warning" role="status" icon={Clock} title="Awaiting approval">
        An admin of {team.name} has your request. This page opens the team as soon as they approve.
      </Notice>
    );
  }
  if (state === 'declined') {
    return (
      <Notice tone="danger" role="status" title={`${team.name} declined your request`}>
        <p className="user-text">{declineReason || 'No reason was given.'}</p>
      </Notice>
    );
  }
  return (
    <Notice tone="danger" role="status" title={`You were removed from ${team.name}`}>
      Enter a team code to ask again, or to join another team.
    </Notice>
  );
}

export function JoinTeamPage() {
  const { user, membership } = useOutletContext<Session>();
  const signOut = useSignOutAction();
  const { registerField, handleSubmit, reset } = useAccountForm(joinTeamSchema, { teamCode: '' });
  const joinTeam = useSessionMutation((body: JoinRequest) =>
    readResponse(client.POST('/api/v1/memberships', { body })),
  );

  if (membership?.state === 'approved') return <Navigate to="/" replace />;
  return (
    <AuthLayout
      title="Join your team"
      footer={
        <>
          Signed in as {user.email}.{' '}
          <button type="button" className="text-link" onClick={signOut}>
            Sign out
          </button>
        </>
      }
    >
      {membership ? <MembershipNotice membership={membership} /> : null}
      <RequestForm
        submitLabel="Request to join"
        request={joinTeam}
        onSubmit={handleSubmit((values) => joinTeam.mutate(values, { onSuccess: () => reset() }))}
      >
        <TextField
          label={membership?.state === 'pending' ? 'Another team code' : 'Team code'}
          hint="6 to 10 letters or digits. Your team admin has it."
          autoComplete="off"
          autoCapitalize="characters"
          spellCheck={false}
          className="font-semibold uppercase tracking-widest"
          {...registerField('teamCode')}
        />
      </RequestForm>
    </AuthLayout>
  );
}
