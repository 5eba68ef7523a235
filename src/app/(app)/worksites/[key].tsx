import { useLocalSearchParams } from 'expo-router';

import { WorksiteScreen } from '@/components/worksites/worksite-screen';

export default function WorksiteRoute() {
  const { key } = useLocalSearchParams<{ key: string }>();
  return <WorksiteScreen worksiteKey={key} />;
}
