import { useRouter } from 'expo-router';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTilePacks } from '@/hooks/map/use-tile-packs';
import { useLanguage } from '@/hooks/use-language';
import type { TilePack } from '@/lib/map/tile-packs';
import { formatByteCount } from '@/lib/text';
import { useTilePackStore } from '@/stores/tile-pack-store';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

import { TilePackCard } from './tile-pack-card';

export function OfflineMapsScreen() {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();
  const router = useRouter();
  const { adapters, tilePackLibrary } = useServices();
  const packs = useTilePacks();
  const [packToDelete, setPackToDelete] = useState<TilePack | null>(null);
  const totalByteCount = packs.reduce((total, pack) => total + pack.byteCount, 0);

  function deletePack({ id }: TilePack) {
    tilePackLibrary
      .deletePack(id)
      .catch(() => showToast({ tone: 'error', message: t('packs.deleteFailed') }));
  }

  const size = formatByteCount(totalByteCount, language);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('packs.title')}
          subtitle={totalByteCount > 0 ? t('packs.total', { size }) : undefined}
        />
      }
      footer={
        adapters.map.isAvailable() ? (
          <Button
            icon={MapIcon}
            label={t('packs.openMap')}
            onPress={() => router.dismissTo('/map')}
          />
        ) : null
      }
    >
      {packs.length === 0 ? <NoPacks /> : null}
      {packs.map((pack) => (
        <TilePackCard key={pack.id} pack={pack} onDelete={() => setPackToDelete(pack)} />
      ))}
      {packToDelete ? (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('packs.deleteTitle', { name: packToDelete.name })}
          message={t('packs.deleteMessage')}
          confirmLabel={t('common:delete')}
          onClose={() => setPackToDelete(null)}
          onConfirm={() => deletePack(packToDelete)}
        />
      ) : null}
    </Screen>
  );
}

function NoPacks() {
  const { t } = useTranslation(['map', 'common']);
  const { adapters, tilePackLibrary } = useServices();
  const loadState = useTilePackStore((state) => state.loadState);
  if (!adapters.map.isAvailable()) {
    return <EmptyState icon={MapIcon} title={t('noToken.title')} message={t('noToken.message')} />;
  }
  if (loadState === 'loading') return <LoadingState />;
  if (loadState === 'ready') {
    return (
      <EmptyState
        icon={HardDriveDownload}
        title={t('packs.emptyTitle')}
        message={t('packs.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      tone="danger"
      icon={TriangleAlert}
      title={t('packs.failedTitle')}
      message={t('packs.failedMessage')}
    >
      <Button variant="secondary" label={t('common:retry')} onPress={tilePackLibrary.loadPacks} />
    </EmptyState>
  );
}
