import { Redirect } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadNotice } from '@/components/outbox/upload-notice';
import { NotFoundScreen } from '@/components/records/not-found-screen';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import type { Track } from '@/db/schema/tracks';
import { useTrackPoints } from '@/hooks/tracks/use-track-points';
import { useTrackWaypoints } from '@/hooks/tracks/use-track-waypoints';
import { useLanguage } from '@/hooks/use-language';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useSaveAction } from '@/hooks/use-save-action';
import type { ExportDocument } from '@/lib/export/export-document';
import { createExportWaypoint } from '@/lib/export/export-waypoint';
import { formatInstant } from '@/lib/time';
import { computeTrackDurationMs } from '@/lib/tracks/summarize-track';
import { createTrackLine } from '@/lib/tracks/track-points';
import { useServices } from '@/stores/use-services';

import { ExportButtons } from './export-buttons';
import { TrackGapNotice } from './track-gap-notice';
import { TrackMap } from './track-map';
import { TrackMenu } from './track-menu';
import { TrackStats } from './track-stats';

function UploadButton({ trackId }: { trackId: string }) {
  const { t } = useTranslation(['tracks', 'common']);
  const runSave = useSaveAction();
  const { tracks } = useServices().repositories;
  return (
    <Button
      icon={CloudUpload}
      label={t('common:upload')}
      onPress={() => runSave(() => tracks.enqueue(trackId), t('detail.queued'))}
    />
  );
}

function TrackDetail({ track }: { track: Track }) {
  const { t } = useTranslation(['tracks', 'common']);
  const language = useLanguage();
  const { points, hasFailed, retry } = useTrackPoints(track);
  const fullLine = useMemo(() => (points ? createTrackLine(points) : undefined), [points]);
  const waypoints = useTrackWaypoints(track.id);

  function createDocument(): ExportDocument {
    return {
      name: track.name,
      tracks: [{ name: track.name, points: points ?? [] }],
      waypoints: waypoints.map((waypoint) => createExportWaypoint(waypoint, language)),
    };
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={track.name}
          subtitle={t('track')}
          actions={<TrackMenu track={track} />}
        />
      }
      footer={
        <>
          <ExportButtons createDocument={createDocument} isDisabled={points === null} />
          {track.state === 'saved' ? <UploadButton trackId={track.id} /> : null}
        </>
      }
    >
      <TrackStats
        distanceM={track.distanceM}
        durationMs={computeTrackDurationMs(track)}
        pointCount={track.pointCount}
      />
      {track.state === 'saved' ? <Notice tone="warning" message={t('detail.notSent')} /> : null}
      <UploadNotice recordId={track.id} />
      {hasFailed ? (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('detail.pointsUnavailableTitle')}
          message={t('detail.pointsUnavailableMessage')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      ) : null}
      {!points && !hasFailed && !track.isLocal ? (
        <Notice tone="info" message={t('detail.loadingPoints')} />
      ) : null}
      <TrackGapNotice line={fullLine ?? track.simplifiedLine} />
      <TrackMap line={track.simplifiedLine} fullLine={fullLine} waypoints={waypoints} />
      <ListGroup>
        <ListRow
          label={t('detail.recordedBy')}
          description={track.authorName || t('common:formerMember')}
          badge={<StatusBadge state={track.state} />}
        />
        <ListRow
          label={t('detail.started')}
          value={formatInstant(Date.parse(track.startedAt), language)}
        />
        <ListRow
          label={t('detail.ended')}
          value={formatInstant(Date.parse(track.endedAt ?? track.startedAt), language)}
        />
      </ListGroup>
      <Text variant="caption">
        {waypoints.length > 0
          ? `${t('export.includesWaypoints', { count: waypoints.length })} `
          : ''}
        {t('export.formats')}
      </Text>
    </Screen>
  );
}

export function TrackDetailScreen({ trackId }: { trackId: string }) {
  const track = useLocalQuery({
    key: ['tracks', 'detail', trackId],
    tables: ['tracks'],
    read: ({ tracks }) => tracks.get(trackId),
  });

  if (track?.state === 'recording') return <Redirect href="/tracks/record" />;
  return track ? <TrackDetail track={track} /> : <NotFoundScreen listName="tracks" />;
}
