import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/auth/account-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRequestForm } from '@/hooks/auth/use-request-form';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { deleteAccountSchema } from '@/lib/account-schemas';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

import { ExportRow } from './data-rows';

export function DeleteAccountScreen() {
  const { t } = useTranslation(['settings', 'auth']);
  const { session } = useServices();
  const unsentCount = useUnsentCount();
  const { control, isSubmitting, submitForm } = useRequestForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    fieldNamesByErrorCode: { wrong_password: 'password' },
    async sendRequest({ password }) {
      await session.deleteAccount(password);
      showToast({ tone: 'success', message: t('deleteAccount.done') });
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('deleteAccount.title')} />}
      footer={
        <Button
          variant="danger"
          label={t('deleteAccount.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Notice
        tone="danger"
        title={t('deleteAccount.warning')}
        message={t('deleteAccount.message')}
      />
      {unsentCount > 0 ? (
        <Notice tone="warning" message={t('deleteAccount.unsent', { count: unsentCount })} />
      ) : null}
      <ListGroup>
        <ExportRow />
      </ListGroup>
      <Card className="p-4">
        <PasswordField control={control} name="password" label={t('auth:password')} />
      </Card>
    </Screen>
  );
}
