import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import type { en } from '@/translations/en';

interface AccountFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Makes the keyboard's return key "Next", which calls this and keeps the keyboard open. */
  onNext?: () => void;
}

/** A text field of a form whose rules are in `lib/account-schemas`. */
export function AccountField<Values extends FieldValues>({
  control,
  name,
  onNext,
  ...props
}: AccountFieldProps<Values>) {
  const { t } = useTranslation('auth');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function describeError({ type, message }: FieldError) {
    // A schema's message is a translation key. `useRequestForm` has translated the server's.
    if (type === 'server') return message;
    return t(`validation.${message as keyof typeof en.auth.validation}`);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error && describeError(fieldState.error)}
      autoCapitalize="none"
      autoCorrect={false}
      {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: Omit<AccountFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation('auth');
  return <AccountField label={t('email')} inputMode="email" autoComplete="email" {...props} />;
}

export function DisplayNameField<Values extends FieldValues>(
  props: Omit<AccountFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation('auth');
  return (
    <AccountField
      label={t('displayName')}
      helpText={t('displayNameHelp')}
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: AccountFieldProps<Values> & { isNew?: boolean }) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <AccountField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      helpText={isNew ? t('passwordHelp') : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="muted"
          label={isVisible ? t('hidePassword') : t('showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
