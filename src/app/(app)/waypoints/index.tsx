import { WaypointListScreen } from '@/components/waypoints/waypoint-list-screen';

export default function WaypointsRoute() {
  return <WaypointListScreen />;
}
