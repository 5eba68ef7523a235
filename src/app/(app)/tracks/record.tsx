import { RecordTrackScreen } from '@/components/tracks/record-track-screen';

export default function RecordTrackRoute() {
  return <RecordTrackScreen />;
}
