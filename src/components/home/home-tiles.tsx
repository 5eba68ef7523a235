import { useRouter } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Route from 'lucide-react-native/icons/route';
import SprayCan from 'lucide-react-native/icons/spray-can';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '@/hooks/chat/use-unread-count';
import { useGpsStatus } from '@/hooks/position/use-gps-status';
import { useTrackRecording } from '@/hooks/tracks/use-track-recording';
import { useRecordCount } from '@/hooks/use-record-count';
import { useUnsentCount } from '@/hooks/use-unsent-count';

import { HomeTile, PrimaryTile } from './home-tile';

// The GPS and track tiles change every second, so each renders on its own.

function GpsTile() {
  const { t } = useTranslation('home');
  const router = useRouter();
  const { summary } = useGpsStatus();
  return (
    <HomeTile
      icon={LocateFixed}
      title={t('gps')}
      summary={summary}
      onPress={() => router.navigate('/gps')}
    />
  );
}

function TrackTile() {
  const { t } = useTranslation('home');
  const { isRecording, summary, startRecording, stopRecording } = useTrackRecording();
  return (
    <HomeTile
      icon={isRecording ? CircleStop : Route}
      title={isRecording ? t('stopTrack') : t('startTrack')}
      summary={summary ?? t('trackSummary')}
      isActive={isRecording}
      onPress={isRecording ? stopRecording : startRecording}
    />
  );
}

export function HomeTiles() {
  const { t } = useTranslation('home');
  const router = useRouter();
  const waypointCount = useRecordCount('waypoints');
  const markingCount = useRecordCount('markings');
  const unreadCount = useUnreadCount();
  const unsentCount = useUnsentCount();

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <PrimaryTile
        icon={ClipboardPlus}
        title={t('newForm')}
        summary={t('newFormSummary')}
        backgroundClass="bg-accent"
        onPress={() => router.navigate('/forms/new')}
      />
      <PrimaryTile
        icon={MapPinPlus}
        title={t('markWaypoint')}
        summary={t('markWaypointSummary')}
        backgroundClass="bg-slate-fill"
        onPress={() => router.navigate('/waypoints/new')}
      />
      <GpsTile />
      <TrackTile />
      <HomeTile
        icon={MapIcon}
        title={t('tabs.map')}
        summary={t('waypointCount', { count: waypointCount })}
        onPress={() => router.navigate('/map')}
      />
      <HomeTile
        icon={SprayCan}
        title={t('markings')}
        summary={t('markingCount', { count: markingCount })}
        onPress={() => router.navigate('/markings')}
      />
      <HomeTile
        icon={MessageSquare}
        title={t('tabs.chat')}
        summary={t('unreadCount', { count: unreadCount })}
        onPress={() => router.navigate('/chat')}
      />
      <HomeTile
        icon={CloudUpload}
        title={t('tabs.outbox')}
        summary={t('unsentCount', { count: unsentCount })}
        onPress={() => router.navigate('/outbox')}
      />
    </View>
  );
}
