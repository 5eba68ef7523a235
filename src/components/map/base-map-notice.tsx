import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useBaseMap, useHasNetworkLink } from '@/hooks/map/use-base-map';
import { useTilePacks } from '@/hooks/map/use-tile-packs';
import { baseMaps } from '@/lib/map/base-maps';
import { isCoveredByTilePack } from '@/lib/map/tile-packs';

import { useMapCanvas } from './map-canvas-context';
import { MapNotice } from './map-notice';

/** Says why the ground under the markers is missing, or may be. */
export function BaseMapNotice() {
  const { t } = useTranslation(['map', 'common']);
  const { viewport, isBlank, reloadBaseMap } = useMapCanvas();
  const [baseMap, setBaseMap] = useBaseMap();
  const hasNetworkLink = useHasNetworkLink();
  const packs = useTilePacks();

  if (isBlank && hasNetworkLink) {
    const action = { label: t('common:retry'), onPress: reloadBaseMap };
    return <MapNotice icon={CloudOff} message={t('notices.unreachable')} action={action} />;
  }
  const savedBaseMaps = baseMaps.filter((candidate) =>
    isCoveredByTilePack(packs, candidate, viewport.center),
  );
  if (!isBlank && (hasNetworkLink || savedBaseMaps.includes(baseMap))) return null;

  const otherBaseMap = savedBaseMaps.find((candidate) => candidate !== baseMap);
  if (otherBaseMap) {
    const label = t('notices.showSaved', { baseMap: t(`baseMaps.${otherBaseMap}`) });
    const action = { label, onPress: () => setBaseMap(otherBaseMap) };
    return <MapNotice icon={CloudOff} message={t('notices.otherSaved')} action={action} />;
  }
  return <MapNotice icon={CloudOff} message={t(isBlank ? 'notices.blank' : 'notices.notSaved')} />;
}
