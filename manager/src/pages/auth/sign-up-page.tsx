import { client, readResponse } from '@manager/api/client';
import { useSessionMutation } from '@manager/api/session';
import {
  DisplayNameField,
  EmailField,
  NewPasswordField,
} from '@manager/components/ui/account-fields';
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
        <DisplayNameField autoFocus {...registerField('displayName')} />
        <EmailField {...registerField('email')} />
        <NewPasswordField label={auth.password} {...registerField('password')} />
      </RequestForm>
    </AuthLayout>
  );
}
