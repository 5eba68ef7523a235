import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { TilePack } from '@/lib/map/tile-packs';
import type { DownloadOutcome } from '@/services/map/tile-pack-library';
import { useTilePackStore } from '@/stores/tile-pack-store';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

/** Returns the phone's tile packs, and reads them on first use. */
export function useTilePacks(): TilePack[] {
  const { tilePackLibrary } = useServices();
  useEffect(() => {
    if (tilePackLibrary.store.getState().loadState !== 'ready') void tilePackLibrary.loadPacks();
  }, [tilePackLibrary]);
  return useTilePackStore((state) => state.packs);
}

/** Returns a function that tells the user how a download ended, on whichever screen they are. */
export function useDownloadReport(): (name: string, outcome: DownloadOutcome) => void {
  const { t } = useTranslation('map');
  return (name, outcome) => {
    if (outcome === 'canceled') return;
    const tone = outcome === 'complete' ? 'success' : 'error';
    showToast({ tone, message: t(`download.outcomes.${outcome}`, { name }) });
  };
}
