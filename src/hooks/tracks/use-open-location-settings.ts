import { useTrackRecorderStore } from '@/stores/track-recorder-store';
import { useServices } from '@/stores/use-services';

/** Returns a function that opens the system screen where the current obstacle is removed. */
export function useOpenLocationSettings(): () => void {
  const { location, system } = useServices().adapters;
  const access = useTrackRecorderStore((state) => state.access);
  return () =>
    void (access === 'servicesOff' ? location.openServicesSettings() : system.openSettings());
}
