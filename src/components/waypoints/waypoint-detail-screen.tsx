import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadNotice } from '@/components/outbox/upload-notice';
import { PhotoStrip } from '@/components/photos/photo-strip';
import { PositionText } from '@/components/position/position-text';
import { DeleteRecordButton } from '@/components/records/delete-record-button';
import { NotFoundScreen } from '@/components/records/not-found-screen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { canDeleteRecord } from '@/db/records/permissions';
import type { Waypoint } from '@/db/schema/waypoints';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useLanguage } from '@/hooks/use-language';
import { useWaypoint } from '@/hooks/waypoints/use-waypoints';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { formatCompassPoint, formatDistance } from '@/lib/coordinates/format-distance';
import { computeBearing, computeDistanceM } from '@/lib/coordinates/geodesic';
import { getIconText } from '@/lib/icons/icon-text';
import { deleteWaypoint } from '@/services/waypoints/waypoint-actions';
import { useServices } from '@/stores/use-services';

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

function DeleteWaypointButton({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useTranslation('waypoints');
  const { repositories } = useServices();
  return (
    <DeleteRecordButton
      namespace="waypoints"
      teamNote={t('delete.teamNote')}
      revision={waypoint.revision}
      onDelete={() => deleteWaypoint(repositories, waypoint.id)}
    />
  );
}

export function WaypointDetailScreen({ waypointId }: { waypointId: string }) {
  const { t } = useTranslation(['waypoints', 'common']);
  const router = useRouter();
  const language = useLanguage();
  const waypoint = useWaypoint(waypointId);
  if (!waypoint) return <NotFoundScreen listName="waypoints" />;

  const { isLocal, resolution, note, photos } = waypoint;
  const header = (
    <ScreenHeader
      title={t('waypoint')}
      actions={canDeleteRecord(waypoint) ? <DeleteWaypointButton waypoint={waypoint} /> : null}
    />
  );
  const footer = (
    <ButtonRow>
      {isLocal ? (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('common:edit')}
          onPress={() => router.navigate(`/waypoints/${waypointId}/edit`)}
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
      <UploadNotice recordId={waypointId} />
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
