import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TrackStats } from '@/components/tracks/track-stats';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { WaypointSummary } from '@/components/waypoints/waypoint-summary';
import { WorksiteSummary } from '@/components/worksites/worksite-summary';
import type { MapRecords } from '@/hooks/map/use-map-records';
import { getFeatureKey, type MapFeatureReference } from '@/lib/map/layer-data';
import { computeTrackDurationMs } from '@/lib/tracks/summarize-track';

import { MapRecordRow } from './map-record-row';

interface RecordSummaryProps {
  records: MapRecords;
  reference: MapFeatureReference;
}

/** What the detail panel shows for one record. */
export function RecordSummary({ records, reference }: RecordSummaryProps) {
  switch (reference.kind) {
    case 'waypoint':
      return <WaypointSummary waypointId={reference.id} />;
    case 'worksite':
      return <WorksiteSummary worksiteKey={reference.id} />;
    case 'form':
      return <FormSummary records={records} reference={reference} />;
    case 'track':
      return <TrackSummary records={records} reference={reference} />;
  }
}

function FormSummary({ records, reference }: RecordSummaryProps) {
  const { t } = useTranslation('map');
  const router = useRouter();
  const isDraft = records.formsById.get(reference.id)?.state === 'draft';
  const isExcluded = !isDraft && records.markersByKey.get(getFeatureKey(reference))?.isDimmed;
  return (
    <>
      <MapRecordRow records={records} reference={reference} />
      {isExcluded ? <Notice tone="neutral" message={t('excludedForm')} /> : null}
      <Button
        label={t(isDraft ? 'continueDraft' : 'openForm')}
        onPress={() => router.navigate(`/forms/${reference.id}${isDraft ? '/edit' : ''}`)}
      />
    </>
  );
}

function TrackSummary({ records, reference }: RecordSummaryProps) {
  const { t } = useTranslation('map');
  const router = useRouter();
  const track = records.tracksById.get(reference.id);
  if (!track) return null;
  return (
    <>
      <MapRecordRow records={records} reference={reference} />
      <TrackStats
        distanceM={track.distanceM}
        durationMs={computeTrackDurationMs(track)}
        pointCount={track.pointCount}
      />
      <Button label={t('openTrack')} onPress={() => router.navigate(`/tracks/${track.id}`)} />
    </>
  );
}
