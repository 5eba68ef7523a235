import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportWaypointsButton } from '@/components/tracks/export-waypoints-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab, FAB_CLEARANCE } from '@/components/ui/fab';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { type AnnotatedWaypoint, waypointFilters } from '@/db/repositories/waypoints';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useUploadWaypoints } from '@/hooks/waypoints/use-upload-waypoints';
import { useWaypointList, waypointOrders } from '@/hooks/waypoints/use-waypoint-list';
import { useUnqueuedWaypointIds, useUnsavedNewEntries } from '@/hooks/waypoints/use-waypoints';

import { UnsavedEntryCard } from './unsaved-entry-card';
import { WaypointRow } from './waypoint-row';

/** What the user has entered and the team does not have yet. */
function PendingWork() {
  const { t } = useTranslation('waypoints');
  const router = useRouter();
  const unsavedEntries = useUnsavedNewEntries();
  const unqueuedIds = useUnqueuedWaypointIds();
  const uploadWaypoints = useUploadWaypoints();
  const count = unqueuedIds.length;
  return (
    <>
      {count > 0 ? (
        <Notice
          tone="warning"
          title={t('list.unqueued', { count })}
          action={{
            label: t('list.upload', { count }),
            onPress: () => uploadWaypoints(unqueuedIds),
          }}
        />
      ) : null}
      {unsavedEntries.map((unsavedEntry) => (
        <UnsavedEntryCard
          key={unsavedEntry.waypointId}
          unsavedEntry={unsavedEntry}
          onPress={() => router.navigate(`/waypoints/${unsavedEntry.waypointId}/edit`)}
        />
      ))}
    </>
  );
}

export function WaypointListScreen() {
  const { t } = useTranslation('waypoints');
  const router = useRouter();
  const ownPosition = useOwnPosition();
  const { waypoints, options, changeOptions, loadMore } = useWaypointList(ownPosition);
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);
  const isFiltered = options.text.trim() !== '' || options.filter !== 'all';
  const isEmpty = waypoints.length === 0 && !isFiltered;

  function renderWaypoint({ item: waypoint }: { item: AnnotatedWaypoint }) {
    return (
      <Card
        onPress={() => router.navigate(`/waypoints/${waypoint.id}`)}
        className={`mt-2 ${waypoint.resolution ? 'bg-background' : 'bg-surface'}`}
      >
        <WaypointRow waypoint={waypoint} origin={ownPosition} showsResolver />
      </Card>
    );
  }

  const header = (
    <ScreenHeader
      title={t('title')}
      subtitle={isEmpty ? undefined : t(`list.orders.${options.order}`)}
      actions={
        isEmpty ? null : (
          <>
            <IconButton
              icon={ArrowDownUp}
              label={t('list.sort')}
              onPress={() => setIsOrderSheetOpen(true)}
            />
            <ExportWaypointsButton />
          </>
        )
      }
    />
  );
  const emptyState = isFiltered ? (
    <EmptyState icon={SearchX} title={t('list.noMatch.title')} message={t('list.noMatch.message')}>
      <Button
        variant="secondary"
        label={t('list.noMatch.showAll')}
        onPress={() => changeOptions({ text: '', filter: 'all' })}
      />
    </EmptyState>
  ) : (
    <EmptyState icon={MapPin} title={t('list.empty.title')} message={t('list.empty.message')} />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {isEmpty ? null : (
        <View className="gap-2 px-4 pb-1 pt-3">
          <SearchField
            value={options.text}
            onChangeText={(text) => changeOptions({ text })}
            placeholder={t('list.search')}
          />
          <SegmentedControl
            options={waypointFilters.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
            value={options.filter}
            onChange={(filter) => changeOptions({ filter })}
          />
        </View>
      )}
      <FlashList
        // Another search, filter or order starts at the top.
        key={JSON.stringify(options)}
        data={waypoints}
        renderItem={renderWaypoint}
        keyExtractor={(waypoint) => waypoint.id}
        onEndReached={loadMore}
        // A new waypoint arrives at the top, where it must be visible.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 48 }}
        ListHeaderComponent={
          <View className="gap-2 pt-1">
            {options.order === 'nearest' && !ownPosition ? (
              <Notice
                tone="info"
                message={t('list.noPosition')}
                action={{ label: t('list.openGps'), onPress: () => router.navigate('/gps') }}
              />
            ) : null}
            {isFiltered ? null : <PendingWork />}
          </View>
        }
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: FAB_CLEARANCE }}
      />
      <Fab label={t('editor.newTitle')} onPress={() => router.navigate('/waypoints/new')} />
      <ChoiceSheet
        isOpen={isOrderSheetOpen}
        onClose={() => setIsOrderSheetOpen(false)}
        title={t('list.sort')}
        options={waypointOrders.map((value) => ({ value, label: t(`list.orders.${value}`) }))}
        value={options.order}
        onChange={(order) => changeOptions({ order })}
      />
    </Screen>
  );
}
