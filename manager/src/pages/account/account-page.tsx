import { client, readResponse } from '@manager/api/client';
import { useSessionMutation } from '@manager/api/session';
import { Page } from '@manager/components/layout/page';
import {
  CurrentPasswordField,
  DisplayNameField,
  NewPasswordField,
} from '@manager/components/ui/account-fields';
import { Card } from '@manager/components/ui/card';
import { RequestForm } from '@manager/components/ui/request-form';
import { showToast } from '@manager/components/ui/toasts';
import { useAccountForm } from '@manager/hooks/use-account-form';
import { useTeam } from '@manager/hooks/use-team';
import { useMutation } from '@tanstack/react-query';
import * as z from 'zod/mini';

import type { PasswordChange, ProfileUpdate } from '@/api/generated/schema';
import { changePasswordSchema, displayNameSchema } from '@/lib/account-schemas';

const profileSchema = z.object({ displayName: displayNameSchema });

function ProfileForm() {
  const { displayName } = useTeam().user;
  const { registerField, handleSubmit } = useAccountForm(profileSchema, { displayName });
  const updateProfile = useSessionMutation((body: ProfileUpdate) =>
    readResponse(client.PATCH('/api/v1/users/me', { body })),
  );
  return (
    <RequestForm
      submitLabel="Save name"
      request={updateProfile}
      onSubmit={handleSubmit((values) =>
        updateProfile.mutate(values, { onSuccess: () => showToast('Saved your name.') }),
      )}
    >
      <DisplayNameField {...registerField('displayName')} />
    </RequestForm>
  );
}

function PasswordForm() {
  const { registerField, handleSubmit, reset } = useAccountForm(changePasswordSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const changePassword = useMutation({
    mutationFn: (body: PasswordChange) =>
      readResponse(client.POST('/api/v1/users/me/change-password', { body })),
    onSuccess: () => {
      reset();
      showToast('Changed your password.');
    },
  });
  return (
    <RequestForm
      submitLabel="Change password"
      request={changePassword}
      onSubmit={handleSubmit((values) => changePassword.mutate(values))}
    >
      <CurrentPasswordField {...registerField('currentPassword')} />
      <NewPasswordField {...registerField('newPassword')} />
    </RequestForm>
  );
}

export function AccountPage() {
  const { user, isAdmin, membership } = useTeam();
  return (
    <Page
      title="Account"
      subtitle={`${user.email} · ${isAdmin ? 'admin' : 'member'} of ${membership.team.name}`}
    >
      <div className="grid max-w-7xl items-start gap-4 lg:grid-cols-2">
        <Card title="Name">
          <ProfileForm />
        </Card>
        <Card title="Password">
          <PasswordForm />
        </Card>
      </div>
    </Page>
  );
}
