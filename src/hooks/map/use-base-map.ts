import { useLocalQuery } from '@/hooks/use-local-query';
import { useSaveAction } from '@/hooks/use-save-action';
import type { BaseMap } from '@/lib/map/base-maps';
import { useSyncStore } from '@/stores/sync-store';
import { useServices } from '@/stores/use-services';

const preferenceKey = 'map.baseMap';

/** Returns the user's choice of street or satellite, which every map shares, and its setter. */
export function useBaseMap(): [BaseMap, (baseMap: BaseMap) => void] {
  const { repositories } = useServices();
  const storedBaseMap = useLocalQuery({
    key: ['map', 'baseMap'],
    tables: ['preferences'],
    read: ({ preferences }) => preferences.get<BaseMap>(preferenceKey) ?? 'street',
  });
  const runSave = useSaveAction();
  const setBaseMap = (baseMap: BaseMap) =>
    runSave(() => repositories.preferences.set(preferenceKey, baseMap));
  return [storedBaseMap, setBaseMap];
}

/** Whether the phone has any network link. Map tiles do not come from the team's server. */
export function useHasNetworkLink(): boolean {
  return useSyncStore((state) => state.connectionType !== 'none');
}
