import { PasswordScreen } from '@/components/settings/password-screen';

export default function PasswordRoute() {
  return <PasswordScreen />;
}
