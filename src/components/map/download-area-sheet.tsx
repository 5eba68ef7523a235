import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useBaseMap, useHasNetworkLink } from '@/hooks/map/use-base-map';
import { useDownloadReport, useTilePacks } from '@/hooks/map/use-tile-packs';
import { useLanguage } from '@/hooks/use-language';
import { baseMaps } from '@/lib/map/base-maps';
import type { Bounds } from '@/lib/map/camera';
import {
  estimateTilePackByteCount,
  formatAreaSize,
  formatEstimate,
  MAXIMUM_TILE_PACK_BYTE_COUNT,
  MAXIMUM_TILE_PACK_NAME_LENGTH,
} from '@/lib/map/tile-packs';
import { useTilePackStore } from '@/stores/tile-pack-store';
import { useServices } from '@/stores/use-services';

interface DownloadAreaSheetProps {
  /** Null closes the sheet. */
  bounds: Bounds | null;
  onClose: () => void;
}

export function DownloadAreaSheet({ bounds, onClose }: DownloadAreaSheetProps) {
  const { t } = useTranslation('map');
  return (
    <Sheet isOpen={bounds !== null} onClose={onClose} title={t('download.title')}>
      {bounds ? <DownloadAreaForm bounds={bounds} onClose={onClose} /> : null}
    </Sheet>
  );
}

function DownloadAreaForm({ bounds, onClose }: { bounds: Bounds; onClose: () => void }) {
  const { t } = useTranslation('map');
  const router = useRouter();
  const language = useLanguage();
  const { tilePackLibrary } = useServices();
  const reportOutcome = useDownloadReport();
  const hasNetworkLink = useHasNetworkLink();
  const isBusy = useTilePackStore((state) => state.download !== null);
  const defaultName = t('download.defaultName', { number: useTilePacks().length + 1 });
  const [shownBaseMap] = useBaseMap();
  const [baseMap, setBaseMap] = useState(shownBaseMap);
  const [name, setName] = useState('');
  const byteCount = estimateTilePackByteCount({ baseMap, bounds });
  const isTooLarge = byteCount > MAXIMUM_TILE_PACK_BYTE_COUNT;

  function findRefusal(): string | null {
    if (isTooLarge) return t('download.outcomes.tooLarge');
    if (!hasNetworkLink) return t('download.offline');
    return isBusy ? t('download.outcomes.busy') : null;
  }

  async function startDownload() {
    const packName = name.trim() || defaultName;
    onClose();
    router.navigate('/offline-maps');
    reportOutcome(packName, await tilePackLibrary.createPack(packName, { baseMap, bounds }));
  }

  const refusal = findRefusal();
  return (
    <>
      <Text color="muted">{t('download.explanation')}</Text>
      <SegmentedControl
        options={baseMaps.map((value) => ({ value, label: t(`baseMaps.${value}`) }))}
        value={baseMap}
        onChange={setBaseMap}
      />
      <View className="flex-row flex-wrap gap-2">
        <StatTile label={t('download.area')} value={formatAreaSize(bounds, language)} />
        <StatTile
          label={t('download.estimate')}
          value={formatEstimate(byteCount, language)}
          color={isTooLarge ? 'danger' : undefined}
        />
      </View>
      <TextField
        label={t('download.name')}
        placeholder={defaultName}
        value={name}
        maxLength={MAXIMUM_TILE_PACK_NAME_LENGTH}
        onChangeText={setName}
      />
      {refusal ? <Notice tone="warning" message={refusal} /> : null}
      <Button
        icon={Download}
        label={t('download.start')}
        isDisabled={refusal !== null}
        onPress={startDownload}
      />
    </>
  );
}
