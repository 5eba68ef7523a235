import { Redirect } from 'expo-router';

import { HomeScreen } from '@/components/home/home-screen';
import { useJoinPrompt } from '@/hooks/auth/use-join-prompt';

export default function HomeRoute() {
  const { isDue } = useJoinPrompt();
  return isDue ? <Redirect href="/join-team" /> : <HomeScreen />;
}
