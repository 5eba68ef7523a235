import { useLocalSearchParams } from 'expo-router';

import { TrackDetailScreen } from '@/components/tracks/track-detail-screen';

export default function TrackRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TrackDetailScreen trackId={id} />;
}
