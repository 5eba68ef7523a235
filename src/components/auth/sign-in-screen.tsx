import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageRow } from '@/components/settings/display-rows';
import { BrandMark } from '@/components/shell/brand-mark';
import { LightStatusBar } from '@/components/shell/light-status-bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useRequestForm } from '@/hooks/auth/use-request-form';
import { useGoBack } from '@/hooks/use-go-back';
import { signInSchema } from '@/lib/account-schemas';
import { useSessionStore } from '@/stores/session-store';
import { useServices } from '@/stores/use-services';

import { EmailField, PasswordField } from './account-fields';
import { ServerRow } from './server-row';

function BrandHeader() {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View
      className="flex-row items-center gap-4 bg-banner px-4 pb-7"
      style={{ paddingTop: insets.top + 28 }}
    >
      <LightStatusBar />
      <BrandMark size={60} />
      <View className="flex-1">
        <Text role="heading" variant={isLargeText ? 'heading' : 'title'} color="onBanner">
          Sectormark
        </Text>
        {isLargeText ? null : (
          <Text variant="caption" color="onBannerMuted">
            {t('tagline')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Also shown over the app, with its account still open, when the server has ended the session. */
export function SignInScreen() {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const goBack = useGoBack();
  const { session } = useServices();
  const signedInUser = useSessionStore((state) => state.user);
  const { control, setFocus, isSubmitting, submitForm } = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: signedInUser?.email ?? '', password: '' },
    sendRequest: session.signIn,
  });

  return (
    <Screen
      header={<BrandHeader />}
      footer={<Button label={t('signIn')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {signedInUser ? <Notice tone="info" message={t('signInAgainMessage')} /> : null}
      <Card className="gap-4 p-4 pb-1">
        <EmailField control={control} name="email" onNext={() => setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          label={t('password')}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <Button
          variant="link"
          label={t('forgotPassword')}
          onPress={() => router.navigate('/forgot-password')}
          className="-ms-2 -mt-3 self-start"
        />
      </Card>
      {signedInUser ? (
        <Button variant="secondary" label={t('later')} onPress={goBack} />
      ) : (
        <Button
          variant="secondary"
          label={t('signUp')}
          onPress={() => router.navigate('/sign-up')}
        />
      )}
      <ListGroup>
        <ServerRow />
        <LanguageRow />
      </ListGroup>
    </Screen>
  );
}
