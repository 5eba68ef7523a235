import { useLocalSearchParams } from 'expo-router';

import { MarkingScreen } from '@/components/markings/marking-screen';

export default function MarkingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MarkingScreen markingId={id} />;
}
