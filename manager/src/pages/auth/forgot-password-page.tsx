import { client, readResponse } from '@manager/api/client';
import { useClientConfig } from '@manager/api/session';
import { EmailField, NewPasswordField } from '@manager/components/ui/account-fields';
import { Button } from '@manager/components/ui/button';
import { TextField } from '@manager/components/ui/fields';
import { Notice } from '@manager/components/ui/notice';
import { RequestForm } from '@manager/components/ui/request-form';
import { showToast } from '@manager/components/ui/toasts';
import { useAccountForm } from '@manager/hooks/use-account-form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import type { PasswordResetConfirmation, PasswordResetRequest } from '@/api/generated/schema';
import { forgotPasswordSchema, resetPasswordSchema } from '@/lib/account-schemas';
import auth from '@/translations/en/auth.json';

import { AuthLayout } from './auth-layout';

function RequestCodeForm({ onSent }: { onSent: (email: string) => void }) {
  const { registerField, handleSubmit } = useAccountForm(forgotPasswordSchema);
  const requestCode = useMutation({
    mutationFn: (body: PasswordResetRequest) =>
      readResponse(client.POST('/api/v1/auth/forgot-password', { body })),
    onSuccess: (_, { email }) => onSent(email),
  });
  return (
    <RequestForm
      submitLabel={auth.reset.sendCode}
      request={requestCode}
      onSubmit={handleSubmit((values) => requestCode.mutate(values))}
    >
      <p className="text-muted">{auth.reset.intro}</p>
      <EmailField autoFocus {...registerField('email')} />
    </RequestForm>
  );
}

function NewPasswordForm({ email, onRestart }: { email: string; onRestart: () => void }) {
  const { t } = useTranslation('auth');
  const navigate = useNavigate();
  const { registerField, handleSubmit } = useAccountForm(resetPasswordSchema);
  const resetPassword = useMutation({
    mutationFn: (body: PasswordResetConfirmation) =>
      readResponse(client.POST('/api/v1/auth/reset-password', { body })),
    onSuccess: () => {
      showToast(auth.reset.done);
      return navigate('/sign-in');
    },
  });
  return (
    <>
      <RequestForm
        submitLabel={auth.reset.submit}
        request={resetPassword}
        onSubmit={handleSubmit((values) => resetPassword.mutate({ ...values, email }))}
      >
        <Notice tone="info">{t('reset.codeSent', { email })}</Notice>
        <TextField
          label={auth.reset.code}
          autoComplete="one-time-code"
          autoFocus
          {...registerField('code')}
        />
        <NewPasswordField {...registerField('newPassword')} />
      </RequestForm>
      <Button onClick={onRestart}>{auth.reset.startAgain}</Button>
    </>
  );
}

function ResetSteps() {
  const [email, setEmail] = useState<string | null>(null);
  if (email === null) return <RequestCodeForm onSent={setEmail} />;
  return <NewPasswordForm email={email} onRestart={() => setEmail(null)} />;
}

export function ForgotPasswordPage() {
  const config = useClientConfig();
  return (
    <AuthLayout
      title={auth.reset.title}
      footer={
        <Link to="/sign-in" className="text-link">
          Back to sign in
        </Link>
      }
    >
      {config.data?.isMailConfigured === false ? (
        <Notice tone="info">{auth.errors.mail_not_configured}</Notice>
      ) : (
        <ResetSteps />
      )}
    </AuthLayout>
  );
}
