import { useLocalSearchParams } from 'expo-router';

import { NewWaypointScreen } from '@/components/waypoints/new-waypoint-screen';
import { parseCoordinateParameters } from '@/lib/coordinates/coordinates';

export default function NewWaypointRoute() {
  const { lat, lon } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  return <NewWaypointScreen position={parseCoordinateParameters(lat, lon) ?? undefined} />;
}
