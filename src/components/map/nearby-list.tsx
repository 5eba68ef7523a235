import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab, FAB_CLEARANCE } from '@/components/ui/fab';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { MapRecords } from '@/hooks/map/use-map-records';
import { useOwnPosition } from '@/hooks/position/use-position';
import { getFeatureKey, type MapMarker } from '@/lib/map/layer-data';
import { sortByDistance } from '@/lib/map/sort-by-distance';

import { MapRecordRow } from './map-record-row';

interface NearbyListProps {
  records: MapRecords;
  /** Absent in a build without a map. */
  onShowMap?: () => void;
  onOpenPdfMaps: () => void;
}

/** The map's markers as a list by distance and bearing, which a screen reader can also use. */
export function NearbyList({ records, onShowMap, onOpenPdfMaps }: NearbyListProps) {
  const { t } = useTranslation('map');
  const router = useRouter();
  const ownPosition = useOwnPosition();
  const markers = useMemo(
    () => (ownPosition ? sortByDistance(records.markers, ownPosition) : records.markers),
    [records.markers, ownPosition],
  );

  function openRecord({ kind, id }: MapMarker) {
    const isDraft = records.formsById.get(id)?.state === 'draft';
    router.navigate(isDraft ? `/forms/${id}/edit` : `/${kind}s/${id}`);
  }

  const header = (
    <ScreenHeader
      isTab
      title={t('title')}
      subtitle={t(ownPosition ? 'list.nearestFirst' : 'list.needsFix')}
      actions={
        <>
          <IconButton icon={FileText} label={t('pdfMaps')} onPress={onOpenPdfMaps} />
          {onShowMap ? (
            <IconButton icon={MapIcon} label={t('list.showMap')} onPress={onShowMap} />
          ) : null}
        </>
      }
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={markers}
        extraData={records}
        keyExtractor={getFeatureKey}
        getItemType={({ kind }) => kind}
        // The order changes as the user walks, and the nearest record must stay on top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16, paddingBottom: FAB_CLEARANCE }}
        ListHeaderComponent={
          onShowMap ? null : (
            <Notice
              tone="info"
              className="mb-3"
              title={t('noToken.title')}
              message={t('noToken.message')}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState icon={MapPin} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        }
        renderItem={({ item: marker }) => (
          <Card className="mb-2" onPress={() => openRecord(marker)}>
            <MapRecordRow records={records} reference={marker} />
          </Card>
        )}
      />
      <Fab
        icon={MapPinPlus}
        label={t('markWaypoint')}
        onPress={() => router.navigate('/waypoints/new')}
      />
    </Screen>
  );
}
