import { client, readResponse } from '@manager/api/client';
import { useSessionMutation } from '@manager/api/session';
import { TextField } from '@manager/components/ui/fields';
import { RequestForm } from '@manager/components/ui/request-form';
import { useAccountForm } from '@manager/hooks/use-account-form';
import { Link } from 'react-router';

import type { SignUpRequest } from '@/api/generated/schema';
import { signUpSchema } from '@/lib/account-schemas';
import auth from '@/translations/en/auth.json';

import { AuthLayout } from './auth-layout';

export function SignUpPage() {
  const { registerField, handleSubmit } = useAccountForm(signUpSchema);
  const signUp = useSessionMutation((body: SignUpRequest) =>
    readResponse(client.POST('/api/v1/auth/browser/sign-up', { body })),
  );

  return (
    <AuthLayout
      title={auth.signUp}
      introduction="Next you will join your team with its code."
      footer={
        <>
          Already have an account?{' '}
          <Link to="/sign-in" className="text-link">
            {auth.signIn}
          </Link>
        </>
      }
    >
      <RequestForm
        submitLabel={auth.signUp}
        request={signUp}
        onSubmit={handleSubmit((values) => signUp.mutate(values))}
      >
        <TextField
          label={auth.displayName}
          hint={auth.displayNameHelp}
          autoComplete="name"
          autoFocus
          {...registerField('displayName')}
        />
        <TextField
          label={auth.email}
          type="email"
          autoComplete="username"
          {...registerField('email')}
        />
        <TextField
          label={auth.password}
          hint={auth.passwordHelp}
          type="password"
          autoComplete="new-password"
          {...registerField('password')}
        />
      </RequestForm>
    </AuthLayout>
  );
}
