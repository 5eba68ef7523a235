import { client, readResponse } from '@manager/api/client';
import { useSessionMutation } from '@manager/api/session';
import { CurrentPasswordField, EmailField } from '@manager/components/ui/account-fields';
import { RequestForm } from '@manager/components/ui/request-form';
import { useAccountForm } from '@manager/hooks/use-account-form';
import { Link } from 'react-router';

import type { SignInRequest } from '@/api/generated/schema';
import { signInSchema } from '@/lib/account-schemas';
import auth from '@/translations/en/auth.json';

import { AuthLayout } from './auth-layout';

export function SignInPage() {
  const { registerField, handleSubmit } = useAccountForm(signInSchema);
  const signIn = useSessionMutation((body: SignInRequest) =>
    readResponse(client.POST('/api/v1/auth/browser/sign-in', { body })),
  );

  return (
    <AuthLayout
      title={auth.signIn}
      introduction="Use the same account as in the phone app."
      footer={
        <>
          New to Sectormark?{' '}
          <Link to="/sign-up" className="text-link">
            {auth.signUp}
          </Link>
        </>
      }
    >
      <RequestForm
        submitLabel={auth.signIn}
        request={signIn}
        onSubmit={handleSubmit((values) => signIn.mutate(values))}
      >
        <EmailField autoFocus {...registerField('email')} />
        <CurrentPasswordField label={auth.password} {...registerField('password')} />
      </RequestForm>
      <Link to="/forgot-password" className="text-link self-start">
        {auth.forgotPassword}
      </Link>
    </AuthLayout>
  );
}
