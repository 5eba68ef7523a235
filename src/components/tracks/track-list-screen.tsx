import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { TrackAuthorFilter } from '@/db/repositories/tracks';
import { useTrackList } from '@/hooks/tracks/use-track-list';
import { useTrackRecording } from '@/hooks/tracks/use-track-recording';

import { RecordingListItem } from './recording-list-item';
import { TrackListItem } from './track-list-item';

function EmptyTrackList({ filter }: { filter: TrackAuthorFilter }) {
  const { t } = useTranslation('tracks');
  return (
    <ScrollView contentContainerClassName="grow">
      {filter === 'own' ? (
        <EmptyState icon={Route} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      ) : (
        <EmptyState
          icon={Users}
          title={t('list.emptyTeamTitle')}
          message={t('list.emptyTeamMessage')}
        />
      )}
    </ScrollView>
  );
}

export function TrackListScreen() {
  const { t } = useTranslation('tracks');
  const router = useRouter();
  const [filter, setFilter] = useState<TrackAuthorFilter>('own');
  const { tracks, counts, loadNextPage } = useTrackList(filter);
  const { isRecording, startRecording } = useTrackRecording();
  const showsRecording = isRecording && filter === 'own';
  const ownCount = counts.own + (isRecording ? 1 : 0);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('title')} />}
      footer={
        isRecording ? (
          <Button
            label={t('list.showRecording')}
            onPress={() => router.navigate('/tracks/record')}
          />
        ) : (
          <Button icon={Play} label={t('record.start')} onPress={startRecording} />
        )
      }
    >
      <View className="px-4 pb-3 pt-4">
        <SegmentedControl
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'own', label: `${t('list.mine')} ${ownCount}` },
            { value: 'teammates', label: `${t('list.team')} ${counts.teammates}` },
          ]}
        />
      </View>
      {tracks.length === 0 && !showsRecording ? (
        <EmptyTrackList filter={filter} />
      ) : (
        <FlashList
          key={filter}
          data={tracks}
          keyExtractor={(track) => track.id}
          renderItem={({ item }) => (
            <View className="pb-2">
              <TrackListItem track={item} showsAuthor={filter === 'teammates'} />
            </View>
          )}
          ListHeaderComponent={showsRecording ? RecordingListItem : null}
          onEndReached={loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        />
      )}
    </Screen>
  );
}
