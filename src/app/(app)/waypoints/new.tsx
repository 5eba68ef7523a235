import { useLocalSearchParams } from 'expo-router';

import { NewWaypointScreen } from '@/components/waypoints/new-waypoint-screen';
import { parseRoutePosition } from '@/lib/waypoints/waypoint-entry';

export default function NewWaypointRoute() {
  const { lat, lon } = useLocalSearchParams();
  return <NewWaypointScreen position={parseRoutePosition(lat?.toString(), lon?.toString())} />;
}
