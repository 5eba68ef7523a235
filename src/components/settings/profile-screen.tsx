import { useTranslation } from 'react-i18next';

import { AccountField, DisplayNameField } from '@/components/auth/account-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRequestForm } from '@/hooks/auth/use-request-form';
import { useGoBack } from '@/hooks/use-go-back';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { profileSchema } from '@/lib/account-schemas';
import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';
import { useServices } from '@/stores/use-services';

export function ProfileScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { session } = useServices();
  const goBack = useGoBack();
  const updateSettings = useUpdateSettings();
  const savedName = useSessionStore((state) => state.user?.displayName ?? '');
  const savedTitle = useSettingsStore((settings) => settings.title);
  const { control, isSubmitting, submitForm } = useRequestForm({
    schema: profileSchema,
    defaultValues: { displayName: savedName, title: savedTitle },
    // The title is the phone's own, so it can change offline. Only the name needs the server.
    async sendRequest({ displayName, title }) {
      if (!updateSettings({ title })) return;
      if (displayName !== savedName) await session.updateProfile({ displayName });
      goBack();
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('profile.title')} />}
      footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Card className="gap-4 p-4">
        <DisplayNameField control={control} name="displayName" />
        <AccountField
          control={control}
          name="title"
          label={t('profile.jobTitle')}
          helpText={t('profile.jobTitleHelp')}
          autoCapitalize="sentences"
          onSubmitEditing={submitForm}
        />
      </Card>
    </Screen>
  );
}
