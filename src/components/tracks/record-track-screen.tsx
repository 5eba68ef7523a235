import { useRouter } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import List from 'lucide-react-native/icons/list';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useOpenLocationSettings } from '@/hooks/tracks/use-open-location-settings';
import { useTrackRecording } from '@/hooks/tracks/use-track-recording';
import { useTrackWaypoints } from '@/hooks/tracks/use-track-waypoints';
import { useNow } from '@/hooks/use-now';
import { formatTime, SECOND_MS } from '@/lib/time';
import { MAX_FIX_ACCURACY_M } from '@/lib/tracks/track-progress';
import { blocksRecording } from '@/services/tracks/recording-access';
import type { ActiveRecording } from '@/services/tracks/recording-session';
import { useTrackRecorderStore } from '@/stores/track-recorder-store';

import { RecordingNotices } from './recording-notices';
import { TrackMap } from './track-map';
import { TrackStats } from './track-stats';

function RecordHeader({ title, subtitle }: { title: string; subtitle?: string }) {
  const { t } = useTranslation('tracks');
  const router = useRouter();
  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      actions={
        <IconButton
          icon={List}
          label={t('record.allTracks')}
          onPress={() => router.dismissTo('/tracks')}
        />
      }
    />
  );
}

function LiveRecording({ recording }: { recording: ActiveRecording }) {
  const { t } = useTranslation('tracks');
  const router = useRouter();
  const nowMs = useNow(SECOND_MS);
  const { stopRecording } = useTrackRecording();
  const waypoints = useTrackWaypoints(recording.trackId);
  const subtitle = t('record.since', { time: formatTime(recording.startedAt) });

  return (
    <Screen
      header={<RecordHeader title={recording.name} subtitle={subtitle} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={MapPinPlus}
            label={t('record.markWaypoint')}
            onPress={() => router.navigate('/waypoints/new')}
          />
          <Button icon={CircleStop} label={t('record.stop')} onPress={stopRecording} />
        </ButtonRow>
      }
    >
      <TrackStats
        distanceM={recording.distanceM}
        durationMs={nowMs - Date.parse(recording.startedAt)}
        pointCount={recording.pointCount}
      />
      <RecordingNotices recording={recording} nowMs={nowMs} />
      {recording.pointCount > 0 ? (
        <TrackMap line={recording.line} waypoints={waypoints} isLive />
      ) : (
        <Card className="grow">
          <EmptyState
            icon={Satellite}
            title={t('record.waitingTitle')}
            message={t('record.waitingMessage', { accuracyM: MAX_FIX_ACCURACY_M })}
          />
        </Card>
      )}
      {recording.isRecovered ? (
        <Notice tone="info" title={t('record.resumedTitle')} message={t('record.resumedMessage')} />
      ) : null}
    </Screen>
  );
}

/** Gives the reason for the "always" permission before the system asks for it. */
function RecordingSetup() {
  const { t } = useTranslation(['tracks', 'common']);
  const access = useTrackRecorderStore((state) => state.access);
  const openSettings = useOpenLocationSettings();
  const { requestAccessAndStart } = useTrackRecording();
  const header = <RecordHeader title={t('record.title')} />;

  if (blocksRecording(access)) {
    const label = access === 'servicesOff' ? t('access.turnOnLocation') : t('common:openSettings');
    return (
      <Screen header={header} footer={<Button label={label} onPress={openSettings} />}>
        <EmptyState
          icon={LocateOff}
          tone="warning"
          title={t(`access.${access}.title`)}
          message={t(`access.${access}.message`)}
        />
      </Screen>
    );
  }

  const isAllowed = access === 'always';
  const label = isAllowed ? t('record.start') : t('access.allowAndStart');
  return (
    <Screen
      header={header}
      footer={<Button icon={Play} label={label} onPress={requestAccessAndStart} />}
    >
      <EmptyState
        icon={isAllowed ? Route : Smartphone}
        tone="info"
        title={isAllowed ? t('record.readyTitle') : t('access.reasonTitle')}
        message={isAllowed ? t('record.readyMessage') : t('access.reasonMessage')}
      />
    </Screen>
  );
}

export function RecordTrackScreen() {
  const recording = useTrackRecorderStore((state) => state.recording);
  return recording ? <LiveRecording recording={recording} /> : <RecordingSetup />;
}
