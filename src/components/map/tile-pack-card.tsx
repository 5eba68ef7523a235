import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RecordRow } from '@/components/ui/record-row';
import { useDownloadReport } from '@/hooks/map/use-tile-packs';
import { useLanguage } from '@/hooks/use-language';
import { computeCenter } from '@/lib/map/camera';
import { formatAreaSize, type TilePack } from '@/lib/map/tile-packs';
import { formatByteCount } from '@/lib/text';
import { formatInstant } from '@/lib/time';
import { useTilePackStore } from '@/stores/tile-pack-store';
import { useServices } from '@/stores/use-services';

interface TilePackCardProps {
  pack: TilePack;
  onDelete: () => void;
}

export function TilePackCard({ pack, onDelete }: TilePackCardProps) {
  const { t } = useTranslation(['map', 'common', 'position']);
  const router = useRouter();
  const language = useLanguage();
  const { tilePackLibrary } = useServices();
  const reportOutcome = useDownloadReport();
  const fraction = useTilePackStore(({ download }) =>
    download?.packId === pack.id ? download.fraction : null,
  );
  const isDownloading = fraction !== null;
  const { name, baseMap, bounds, byteCount, isComplete } = pack;

  function renderBadge() {
    if (isDownloading) {
      const label = t('packs.percent', { percent: Math.floor(fraction * 100) });
      return <Badge tone="info" icon={Download} label={label} />;
    }
    return isComplete ? (
      <Badge tone="success" icon={Check} label={t('packs.ready')} />
    ) : (
      <Badge tone="warning" icon={TriangleAlert} label={t('packs.incomplete')} />
    );
  }

  const sizeText = byteCount > 0 ? `${formatByteCount(byteCount, language)} · ` : '';
  return (
    <Card className="gap-2 pb-1">
      <RecordRow
        leading={<IconTile icon={baseMap === 'street' ? MapIcon : Satellite} />}
        title={name}
        details={[
          `${t(`baseMaps.${baseMap}`)} · ${formatAreaSize(bounds, language)}`,
          sizeText + formatInstant(new Date(pack.createdAt), language),
        ]}
        trailing={renderBadge()}
      />
      {isDownloading ? (
        <ProgressBar fraction={fraction} label={t('packs.downloading', { name })} />
      ) : null}
      <View className={isDownloading ? undefined : 'mt-1 border-t border-border pt-1'}>
        <ButtonRow>
          {isComplete ? (
            <Button
              variant="link"
              label={t('position:showOnMap')}
              onPress={() =>
                router.dismissTo({ pathname: '/map', params: { ...computeCenter(bounds) } })
              }
            />
          ) : null}
          {isComplete || isDownloading ? null : (
            <Button
              variant="link"
              icon={RotateCw}
              label={t('packs.resume')}
              onPress={async () => reportOutcome(name, await tilePackLibrary.resumePack(pack))}
            />
          )}
          <Button
            variant="dangerLink"
            label={isDownloading ? t('packs.cancel') : t('common:delete')}
            onPress={onDelete}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}
