import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useSaveAction } from '@/hooks/use-save-action';
import {
  MAX_TEAM_ID_LENGTH,
  type TeamSettingsError,
  teamSettingsSchema,
} from '@/lib/forms/team-settings-schema';
import { useServices } from '@/stores/use-services';

interface TeamIdPromptProps {
  isOpen: boolean;
  onClose: () => void;
  /** Also asks for the worksite numbers that this phone may use. */
  asksForRange?: boolean;
  /** Called after the settings are stored. */
  onSaved?: () => void;
}

function TeamIdForm({ onClose, asksForRange, onSaved }: Omit<TeamIdPromptProps, 'isOpen'>) {
  const { t } = useTranslation(['forms', 'common']);
  const { settings } = useServices();
  const runSave = useSaveAction();
  const { teamIdLabel, worksiteNumberRange } = settings.store.getState();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(teamSettingsSchema),
    defaultValues: {
      teamIdLabel,
      first: String(worksiteNumberRange?.first ?? ''),
      last: String(worksiteNumberRange?.last ?? ''),
    },
  });

  const saveSettings = handleSubmit((changes) => {
    if (!runSave(() => settings.update(changes))) return;
    onClose();
    onSaved?.();
  });

  const renderField = (name: 'teamIdLabel' | 'first' | 'last', props: Partial<TextFieldProps>) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          label={t(`teamIdPrompt.${name}`)}
          value={field.value}
          onChangeText={field.onChange}
          error={error && t(`teamIdPrompt.${error.message as TeamSettingsError}`)}
          autoCorrect={false}
          {...props}
        />
      )}
    />
  );

  return (
    <>
      {renderField('teamIdLabel', {
        isRequired: true,
        helpText: t('teamIdPrompt.teamIdHelp'),
        autoCapitalize: 'characters',
        maxLength: MAX_TEAM_ID_LENGTH,
      })}
      {asksForRange ? (
        <View className="gap-2">
          <View className="flex-row gap-3">
            <View className="flex-1">{renderField('first', { inputMode: 'numeric' })}</View>
            <View className="flex-1">{renderField('last', { inputMode: 'numeric' })}</View>
          </View>
          <Text variant="caption">{t('teamIdPrompt.rangeHelp')}</Text>
        </View>
      ) : null}
      <Button label={t('common:save')} onPress={() => void saveSettings()} />
    </>
  );
}

/** Asks for the Team ID, and optionally this phone's worksite numbers, and stores them. */
export function TeamIdPrompt({ isOpen, ...formProps }: TeamIdPromptProps) {
  const { t } = useTranslation('forms');
  const title = t(formProps.asksForRange ? 'teamIdPrompt.title' : 'teamIdPrompt.teamIdLabel');
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <TeamIdForm {...formProps} />
    </Sheet>
  );
}
