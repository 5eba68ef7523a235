import { useLocalSearchParams } from 'expo-router';

import { EditWaypointScreen } from '@/components/waypoints/edit-waypoint-screen';

export default function EditWaypointRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditWaypointScreen waypointId={id} />;
}
