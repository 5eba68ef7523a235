import { useLocalSearchParams } from 'expo-router';

import { WaypointDetailScreen } from '@/components/waypoints/waypoint-detail-screen';

export default function WaypointRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WaypointDetailScreen waypointId={id} />;
}
