import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useWaypoint } from '@/hooks/waypoints/use-waypoints';

import { ResolutionButton, ResolutionNotice } from './resolution';
import { WaypointRow } from './waypoint-row';

/** The body of the map's sheet for a waypoint. */
export function WaypointSummary({ waypointId }: { waypointId: string }) {
  const { t } = useTranslation('waypoints');
  const router = useRouter();
  const waypoint = useWaypoint(waypointId);
  const ownPosition = useOwnPosition();

  if (!waypoint) return null;
  return (
    <View className="gap-3">
      <WaypointRow waypoint={waypoint} origin={ownPosition} />
      {waypoint.resolution ? <ResolutionNotice resolution={waypoint.resolution} /> : null}
      {waypoint.note ? (
        <View className="rounded-card bg-inset p-3">
          <Text numberOfLines={4}>{waypoint.note}</Text>
        </View>
      ) : null}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('openDetail')}
          onPress={() => router.navigate(`/waypoints/${waypointId}`)}
        />
        <ResolutionButton waypoint={waypoint} />
      </ButtonRow>
    </View>
  );
}
