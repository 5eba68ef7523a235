import auth from '@/translations/en/auth.json';

import { TextField, type TextFieldProps } from './fields';

type AccountFieldProps = Partial<TextFieldProps>;

export function DisplayNameField(props: AccountFieldProps) {
  return (
    <TextField
      label={auth.displayName}
      hint={auth.displayNameHelp}
      autoComplete="name"
      {...props}
    />
  );
}

export function EmailField(props: AccountFieldProps) {
  return <TextField label={auth.email} type="email" autoComplete="username" {...props} />;
}

export function CurrentPasswordField(props: AccountFieldProps) {
  return (
    <TextField
      label={auth.currentPassword}
      type="password"
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField(props: AccountFieldProps) {
  return (
    <TextField
      label={auth.newPassword}
      hint={auth.passwordHelp}
      type="password"
      autoComplete="new-password"
      {...props}
    />
  );
}
