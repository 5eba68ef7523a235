import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIcon } from '@/components/forms/form-icon';
import { TrackPreview } from '@/components/tracks/track-preview';
import { Badge } from '@/components/ui/badge';
import { CategoryBadge } from '@/components/ui/category-badge';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { WaypointIcon } from '@/components/waypoints/waypoint-icon';
import { useWorksiteText } from '@/components/worksites/use-worksite-text';
import type { FormRecord } from '@/db/schema/forms';
import type { Track } from '@/db/schema/tracks';
import type { Waypoint } from '@/db/schema/waypoints';
import type { MapRecords } from '@/hooks/map/use-map-records';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useLanguage } from '@/hooks/use-language';
import { useTimeLabel } from '@/hooks/use-time-label';
import { formatDistanceAndBearing } from '@/lib/coordinates/format-distance';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { getIconLabel } from '@/lib/icons/icon-text';
import { getFeatureKey, type MapFeatureReference, type MapMarker } from '@/lib/map/layer-data';
import { joinDetails } from '@/lib/text';
import type { Worksite } from '@/lib/worksites/types';

interface MapRecordRowProps {
  records: MapRecords;
  reference: MapFeatureReference;
}

/** Names any record of the map in one row, with its distance and bearing. */
export function MapRecordRow({ records, reference }: MapRecordRowProps) {
  const { id } = reference;
  const track = records.tracksById.get(id);
  if (track) return <TrackRow track={track} />;
  const marker = records.markersByKey.get(getFeatureKey(reference));
  if (!marker) return null;
  const waypoint = records.waypointsById.get(id);
  if (waypoint) return <WaypointRow marker={marker} waypoint={waypoint} />;
  const worksite = records.worksitesByKey.get(id);
  if (worksite) return <WorksiteRow worksite={worksite} />;
  const form = records.formsById.get(id);
  return form ? <FormRow marker={marker} form={form} /> : null;
}

function useDistanceText(marker: MapMarker): string | null {
  const language = useLanguage();
  const ownPosition = useOwnPosition();
  return ownPosition && formatDistanceAndBearing(ownPosition, marker, language);
}

function LiveBadge({ label }: { label: string }) {
  return <Badge tone="danger" icon={HeartPulse} label={label} />;
}

function WaypointRow({ marker, waypoint }: { marker: MapMarker; waypoint: Waypoint }) {
  const { t } = useTranslation('map');
  const iconLabel = getIconLabel(waypoint.iconId, useLanguage());
  return (
    <RecordRow
      leading={
        <View className={marker.isDimmed ? 'opacity-40' : 'opacity-100'}>
          <WaypointIcon iconId={waypoint.iconId} />
        </View>
      }
      title={waypoint.name}
      details={[joinDetails(useDistanceText(marker), iconLabel !== waypoint.name && iconLabel)]}
      trailing={marker.isDimmed ? <Badge tone="neutral" label={t('resolved')} /> : null}
    />
  );
}

function WorksiteRow({ worksite }: { worksite: Worksite }) {
  const { t } = useTranslation('forms');
  const { title, distance, status } = useWorksiteText(worksite);
  const liveCount = worksite.live?.value;
  return (
    <RecordRow
      leading={<CategoryBadge category={worksite.category} />}
      title={title}
      details={[joinDetails(distance, status)]}
      trailing={liveCount ? <LiveBadge label={t('summary.live', { count: liveCount })} /> : null}
    />
  );
}

function FormRow({ marker, form }: { marker: MapMarker; form: FormRecord }) {
  const { t } = useTranslation('map');
  const { title, templateName, detail } = summarizeForm(form, useLanguage());
  const { rowIndex, hasLiveVictims } = marker;
  const liveBadge = hasLiveVictims ? <LiveBadge label={t('liveVictims')} /> : null;
  return (
    <RecordRow
      leading={<FormIcon form={form} />}
      title={title}
      details={[
        joinDetails(useDistanceText(marker), templateName),
        rowIndex === undefined ? detail : t('possibleWorksite', { number: rowIndex + 1 }),
      ]}
      trailing={form.state === 'draft' ? <StatusBadge state="draft" /> : liveBadge}
    />
  );
}

function TrackRow({ track }: { track: Track }) {
  const { t } = useTranslation();
  const getTimeLabel = useTimeLabel();
  return (
    <RecordRow
      leading={<TrackPreview line={track.simplifiedLine} />}
      title={track.name}
      details={[joinDetails(track.authorName ?? t('formerMember'), getTimeLabel(track.startedAt))]}
    />
  );
}
