import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/photo-strip';
import { PositionText } from '@/components/position/position-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import type { Waypoint } from '@/db/schema/waypoints';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useGoBack } from '@/hooks/use-go-back';
import { useLanguage } from '@/hooks/use-language';
import { useSaveAction } from '@/hooks/use-save-action';
import { useWaypoint } from '@/hooks/waypoints/use-waypoints';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { formatCompassPoint, formatDistance } from '@/lib/coordinates/format-distance';
import { computeBearing, computeDistanceM } from '@/lib/coordinates/geodesic';
import { getIconText } from '@/lib/icons/icon-text';
import { deleteWaypoint } from '@/services/waypoints/waypoint-actions';
import { useServices } from '@/stores/use-services';

import { MissingWaypointScreen } from './missing-waypoint';
import { ResolutionButton, ResolutionNotice } from './resolution';
import { UnsentNotice } from './unsent-notice';
import { WaypointMap } from './waypoint-map';
import { WaypointRow } from './waypoint-row';

function DistanceTiles({ destination }: { destination: Coordinates }) {
  const { t } = useTranslation('waypoints');
  const language = useLanguage();
  const ownPosition = useOwnPosition();
  if (!ownPosition) return <Text variant="caption">{t('detail.noPosition')}</Text>;

  const distanceM = computeDistanceM(ownPosition, destination);
  const bearing = Math.round(computeBearing(ownPosition, destination)) % 360;
  // Within the accuracy of the fix, the direction is noise.
  const hasBearing = distanceM > (ownPosition.accuracyM ?? 0);
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile value={formatDistance(distanceM, language)} label={t('detail.distance')} />
      {hasBearing ? (
        <StatTile
          value={`${bearing}° ${formatCompassPoint(bearing, language)}`}
          label={t('detail.bearing')}
        />
      ) : null}
    </View>
  );
}

function DeleteButton({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useTranslation(['waypoints', 'common']);
  const { repositories } = useServices();
  const goBack = useGoBack();
  const runSave = useSaveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmDeletion() {
    if (runSave(() => deleteWaypoint(repositories, waypoint.id), t('toasts.deleted'))) goBack();
  }

  return (
    <>
      <IconButton icon={Trash} label={t('delete.action')} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('delete.title')}
        message={t(waypoint.revision > 0 ? 'delete.uploadedMessage' : 'delete.localMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}

export function WaypointDetailScreen({ waypointId }: { waypointId: string }) {
  const { t } = useTranslation(['waypoints', 'common']);
  const router = useRouter();
  const language = useLanguage();
  const waypoint = useWaypoint(waypointId);
  if (!waypoint) return <MissingWaypointScreen />;

  const { isLocal, resolution, note, photos } = waypoint;
  const isAuthor = waypoint.authorId === waypoint.accountId;
  const header = (
    <ScreenHeader
      title={t('waypoint')}
      actions={isAuthor ? <DeleteButton waypoint={waypoint} /> : null}
    />
  );
  const footer = (
    <ButtonRow>
      {isLocal ? (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('common:edit')}
          onPress={() => router.push(`/waypoints/${waypointId}/edit`)}
        />
      ) : null}
      <ResolutionButton waypoint={waypoint} />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      <Card className="gap-3">
        <WaypointRow waypoint={waypoint} origin={null} />
        <Text color="muted" className="text-label">
          {getIconText(waypoint.iconId, language).meaning}
        </Text>
      </Card>
      {resolution ? <ResolutionNotice resolution={resolution} /> : null}
      <UnsentNotice waypoint={waypoint} />
      {note ? (
        <Card>
          <Field label={t('note')}>
            <Text selectable>{note}</Text>
          </Field>
        </Card>
      ) : null}
      <Card>
        <Field label={t('position')}>
          <WaypointMap waypoint={waypoint} />
          <DistanceTiles destination={waypoint} />
          <PositionText position={waypoint} />
        </Field>
      </Card>
      {photos.length > 0 ? (
        <Card>
          <PhotoStrip ownerType="waypoint" ownerId={waypointId} photos={photos} />
        </Card>
      ) : null}
    </Screen>
  );
}
