import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRequestForm } from '@/hooks/auth/use-request-form';
import { forgotPasswordSchema, resetPasswordSchema } from '@/lib/account-schemas';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

import { AccountField, EmailField, PasswordField } from './account-fields';

export function ForgotPasswordScreen() {
  const [email, setEmail] = useState<string | null>(null);
  return email === null ? (
    <RequestCodeStep onSent={setEmail} />
  ) : (
    <SetPasswordStep email={email} onRestart={() => setEmail(null)} />
  );
}

function RequestCodeStep({ onSent }: { onSent: (email: string) => void }) {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const { control, isSubmitting, submitForm } = useRequestForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: '' },
    async sendRequest({ email }) {
      await session.requestPasswordReset(email);
      onSent(email);
    },
  });
  return (
    <Screen
      header={<ScreenHeader title={t('reset.title')} />}
      footer={<Button label={t('reset.sendCode')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Card className="p-4">
        <EmailField
          control={control}
          name="email"
          helpText={t('reset.intro')}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      </Card>
    </Screen>
  );
}

function SetPasswordStep({ email, onRestart }: { email: string; onRestart: () => void }) {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const { control, isSubmitting, submitForm } = useRequestForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', newPassword: '' },
    fieldNamesByErrorCode: { invalid_reset_code: 'code' },
    async sendRequest(values) {
      await session.resetPassword({ email, ...values });
      showToast({ tone: 'success', message: t('reset.done') });
    },
  });
  return (
    <Screen
      header={<ScreenHeader title={t('reset.title')} />}
      footer={<Button label={t('reset.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Notice tone="info" message={t('reset.codeSent', { email })} />
      <Card className="gap-4 p-4">
        <AccountField
          control={control}
          name="code"
          label={t('reset.code')}
          autoCapitalize="characters"
          autoComplete="one-time-code"
        />
        <PasswordField
          isNew
          control={control}
          name="newPassword"
          label={t('newPassword')}
          onSubmitEditing={submitForm}
        />
      </Card>
      <Button variant="link" label={t('reset.startAgain')} onPress={onRestart} />
    </Screen>
  );
}
