import { client } from '@manager/api/client';
import { useRecordDetail } from '@manager/api/records';
import { GeoExportButton } from '@manager/components/export/geo-export-button';
import { Page } from '@manager/components/layout/page';
import { MapView } from '@manager/components/map/map-view';
import { RecordCard } from '@manager/components/records/record-card';
import { DetailColumns, RecordLoader } from '@manager/components/records/record-detail';
import { RecordNotices } from '@manager/components/records/record-status';
import { TrackSymbol } from '@manager/components/records/record-symbols';
import { Card } from '@manager/components/ui/card';
import { Description, DescriptionList } from '@manager/components/ui/description-list';
import { Notice } from '@manager/components/ui/notice';
import { formatCount, formatDateTime, formatQuantity } from '@manager/lib/format';
import { listTrackPositions } from '@manager/lib/map-data';
import { formatTrackDuration, getTrackTitle, summarizeTrack } from '@manager/lib/record-text';
import { useMemo } from 'react';
import { useParams } from 'react-router';

import type { TrackItem } from '@/api/generated/schema';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { exportFormats } from '@/lib/export/export-document';
import { computeBounds } from '@/lib/map/camera';
import { buildTrackData } from '@/lib/map/layer-data';

const parent = { label: 'Tracks', path: '/tracks' };

function TrackView({ item }: { item: TrackItem }) {
  const { id, record: track } = item;
  const title = getTrackTitle(track);
  const gapCount = track.simplifiedLine.length - 1;
  const mapProps = useMemo(
    () => ({
      layerData: { tracks: buildTrackData([{ id, segments: track.simplifiedLine, isOwn: true }]) },
      bounds: computeBounds(listTrackPositions(track)),
    }),
    [id, track],
  );
  const aside = (
    <>
      <Card title="Track">
        <DescriptionList>
          <Description term="Distance">{formatDistance(track.distanceM, 'en')}</Description>
          <Description term="Duration">{formatTrackDuration(track)}</Description>
          <Description term="Started">{formatDateTime(track.startedAt)}</Description>
          <Description term="Ended">{formatDateTime(track.endedAt)}</Description>
          <Description term="Points">{formatCount(track.pointCount)}</Description>
        </DescriptionList>
      </Card>
      <RecordCard recordType="track" item={item} />
    </>
  );

  return (
    <Page
      title={title}
      subtitle={summarizeTrack(track)}
      symbol={<TrackSymbol track={track} />}
      parent={parent}
      actions={exportFormats.map((format) => (
        <GeoExportButton key={format} format={format} name={title} tracks={[{ ...track, id }]} />
      ))}
    >
      <RecordNotices item={item} />
      {gapCount > 0 ? (
        <Notice tone="warning" title={`This track has ${formatQuantity(gapCount, 'gap')}`}>
          The phone recorded no position there, so that ground is not drawn as searched.
        </Notice>
      ) : null}
      <DetailColumns aside={aside}>
        <MapView className="h-96 lg:h-[max(24rem,100dvh-9.5rem)]" {...mapProps} />
      </DetailColumns>
    </Page>
  );
}

export function TrackPage() {
  const { recordId = '' } = useParams();
  const query = useRecordDetail('track', recordId, (options) =>
    client.GET('/api/v1/teams/{teamId}/tracks/{recordId}', options),
  );
  return (
    <RecordLoader parent={parent} query={query}>
      {(item) => <TrackView key={item.id} item={item} />}
    </RecordLoader>
  );
}
