import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/auth/account-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRequestForm } from '@/hooks/auth/use-request-form';
import { useGoBack } from '@/hooks/use-go-back';
import { changePasswordSchema } from '@/lib/account-schemas';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

export function PasswordScreen() {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { session } = useServices();
  const goBack = useGoBack();
  const { control, isSubmitting, submitForm } = useRequestForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldNamesByErrorCode: { wrong_password: 'currentPassword' },
    async sendRequest(values) {
      await session.changePassword(values);
      showToast({ tone: 'success', message: t('auth:reset.done') });
      goBack();
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('password.title')} />}
      footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Card className="gap-4 p-4">
        <PasswordField control={control} name="currentPassword" label={t('auth:currentPassword')} />
        <PasswordField
          isNew
          control={control}
          name="newPassword"
          label={t('auth:newPassword')}
          onSubmitEditing={submitForm}
        />
      </Card>
    </Screen>
  );
}
