import { client } from '@manager/api/client';
import { useRecordDetail } from '@manager/api/records';
import { Page } from '@manager/components/layout/page';
import { LocationCard } from '@manager/components/map/location-card';
import { PhotosCard } from '@manager/components/photos/photo-grid';
import { RecordCard } from '@manager/components/records/record-card';
import { DetailColumns, RecordLoader } from '@manager/components/records/record-detail';
import { RecordNotices } from '@manager/components/records/record-status';
import { WaypointSymbol } from '@manager/components/records/record-symbols';
import { Card } from '@manager/components/ui/card';
import { Description, DescriptionList } from '@manager/components/ui/description-list';
import { formatDateTime } from '@manager/lib/format';
import { getWaypointTitle } from '@manager/lib/record-text';
import { useParams } from 'react-router';

import type { WaypointItem } from '@/api/generated/schema';
import { formatAccuracy } from '@/lib/coordinates/format-distance';
import { getIconText } from '@/lib/icons/icon-text';
import { getWaypointSymbolName } from '@/lib/icons/map-symbols';

const parent = { label: 'Waypoints', path: '/waypoints' };

function WaypointView({ item }: { item: WaypointItem }) {
  const { iconId, note, lat, lon, accuracyM, createdAt, photos } = item.record;
  const title = getWaypointTitle(item.record);
  const iconText = getIconText(iconId, 'en');
  const aside = (
    <>
      {note ? (
        <Card title="Note">
          <p className="user-text">{note}</p>
        </Card>
      ) : null}
      <Card title="Waypoint">
        <DescriptionList>
          <Description term="Meaning">{iconText.meaning}</Description>
          <Description term="Marked">{formatDateTime(createdAt)}</Description>
          <Description term="Accuracy">
            {accuracyM ? formatAccuracy(accuracyM, 'en') : 'Placed by hand'}
          </Description>
        </DescriptionList>
      </Card>
      <PhotosCard photos={photos.map((photo) => ({ ...photo, ownerTitle: title }))} />
      <RecordCard recordType="waypoint" item={item} />
    </>
  );

  return (
    <Page
      title={title}
      subtitle={iconText.title}
      symbol={<WaypointSymbol iconId={iconId} size="large" />}
      parent={parent}
    >
      <RecordNotices item={item} />
      <DetailColumns aside={aside}>
        <LocationCard
          kind="waypoint"
          lat={lat}
          lon={lon}
          symbolId={getWaypointSymbolName(iconId)}
          mapClassName="h-80 lg:h-[max(20rem,100dvh-15.5rem)]"
        />
      </DetailColumns>
    </Page>
  );
}

export function WaypointPage() {
  const { recordId = '' } = useParams();
  const query = useRecordDetail('waypoint', recordId, (options) =>
    client.GET('/api/v1/teams/{teamId}/waypoints/{recordId}', options),
  );
  return (
    <RecordLoader parent={parent} query={query}>
      {(item) => <WaypointView key={item.id} item={item} />}
    </RecordLoader>
  );
}
