import { OfflineMapsScreen } from '@/components/map/offline-maps-screen';

export default function OfflineMapsRoute() {
  return <OfflineMapsScreen />;
}
