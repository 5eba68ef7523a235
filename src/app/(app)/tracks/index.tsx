import { TrackListScreen } from '@/components/tracks/track-list-screen';

export default function TracksRoute() {
  return <TrackListScreen />;
}
