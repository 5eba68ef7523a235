import { GpsPanel } from '@/components/position/gps-panel';

export default function GpsRoute() {
  return <GpsPanel />;
}
