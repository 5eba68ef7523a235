import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import type { AnnotatedWaypoint } from '@/db/repositories/waypoints';
import { useLanguage } from '@/hooks/use-language';
import { useAuthorshipLabel } from '@/hooks/waypoints/use-authorship-label';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { formatDistanceAndBearing } from '@/lib/coordinates/format-distance';
import { getIconLabel } from '@/lib/icons/icon-text';
import { joinDetails } from '@/lib/text';

import { WaypointIcon } from './waypoint-icon';

/** An upload that the user must act on comes before the resolution. */
function WaypointBadge({ waypoint }: { waypoint: AnnotatedWaypoint }) {
  const { t } = useTranslation('waypoints');
  if (waypoint.resolution && waypoint.state !== 'failed') {
    return <Badge tone="neutral" icon={CircleCheck} label={t('resolution.resolved')} />;
  }
  return waypoint.isLocal ? <StatusBadge state={waypoint.state} /> : null;
}

interface WaypointRowProps {
  waypoint: AnnotatedWaypoint;
  /** The user's position, from which distance and bearing are measured. */
  origin: Coordinates | null;
  /** Names who resolved the waypoint in place of who marked it. */
  showsResolver?: boolean;
}

export function WaypointRow({ waypoint, origin, showsResolver = false }: WaypointRowProps) {
  const { t } = useTranslation('waypoints');
  const language = useLanguage();
  const getAuthorshipLabel = useAuthorshipLabel();
  const { iconId, name, resolution } = waypoint;
  const iconLabel = getIconLabel(iconId, language);
  const facts = joinDetails(
    origin ? formatDistanceAndBearing(origin, waypoint, language) : null,
    iconLabel === name ? null : iconLabel,
  );
  const authorship =
    resolution && showsResolver
      ? t('resolution.resolvedBy', { authorAndTime: getAuthorshipLabel(resolution) })
      : getAuthorshipLabel(waypoint);

  return (
    <RecordRow
      leading={
        <View className={resolution ? 'opacity-40' : 'opacity-100'}>
          <WaypointIcon iconId={iconId} />
        </View>
      }
      title={name}
      details={[facts, authorship]}
      trailing={<WaypointBadge waypoint={waypoint} />}
    />
  );
}
