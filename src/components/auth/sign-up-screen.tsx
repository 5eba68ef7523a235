import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRequestForm } from '@/hooks/auth/use-request-form';
import { signUpSchema } from '@/lib/account-schemas';
import { useServices } from '@/stores/use-services';

import { DisplayNameField, EmailField, PasswordField } from './account-fields';
import { ServerRow } from './server-row';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const { control, setFocus, isSubmitting, submitForm } = useRequestForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    fieldNamesByErrorCode: { email_taken: 'email' },
    sendRequest: session.signUp,
  });

  return (
    <Screen
      header={<ScreenHeader title={t('signUp')} />}
      footer={<Button label={t('signUp')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Card className="gap-4 p-4">
        <DisplayNameField control={control} name="displayName" onNext={() => setFocus('email')} />
        <EmailField control={control} name="email" onNext={() => setFocus('password')} />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('password')}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <ListGroup>
        <ServerRow />
      </ListGroup>
    </Screen>
  );
}
