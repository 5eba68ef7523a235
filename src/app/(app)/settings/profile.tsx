import { ProfileScreen } from '@/components/settings/profile-screen';

export default function ProfileRoute() {
  return <ProfileScreen />;
}
