import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useBaseMap, useHasNetworkLink } from '@/hooks/map/use-base-map';
import { useTilePacks } from '@/hooks/map/use-tile-packs';
import { isCoveredByTilePack } from '@/lib/map/tile-packs';

import { useMapCanvas } from './map-canvas-context';
import { MapNotice } from './map-notice';

/** Says why the ground under the markers is missing, or may be. */
export function BaseMapNotice() {
  const { t } = useTranslation(['map', 'common']);
  const { viewport, isBlank, reloadBaseMap } = useMapCanvas();
  const [baseMap] = useBaseMap();
  const hasNetworkLink = useHasNetworkLink();
  const packs = useTilePacks();

  if (isBlank && hasNetworkLink) {
    const action = { label: t('common:retry'), onPress: reloadBaseMap };
    return <MapNotice icon={CloudOff} message={t('notices.unreachable')} action={action} />;
  }
  if (isBlank) return <MapNotice icon={CloudOff} message={t('notices.blank')} />;
  if (hasNetworkLink || isCoveredByTilePack(packs, baseMap, viewport.center)) return null;
  return <MapNotice icon={CloudOff} message={t('notices.notSaved')} />;
}
