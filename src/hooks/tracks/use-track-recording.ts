import { useNavigation, usePathname, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useSaveAction } from '@/hooks/use-save-action';
import { formatInstant, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { summarizeTrack } from '@/lib/tracks/summarize-track';
import { GAP_DURATION_MS } from '@/lib/tracks/track-progress';
import type { ActiveRecording } from '@/services/tracks/recording-session';
import { showToast } from '@/stores/toast-store';
import { useTrackRecorderStore } from '@/stores/track-recorder-store';
import { useServices } from '@/stores/use-services';

const recordPath = '/tracks/record';

interface TrackRecording {
  isRecording: boolean;
  /** Such as `1.24 km · 38 min`, or why no points are being stored. Null without a recording. */
  summary: string | null;
  /** Opens the recording screen, and starts at once if no permission needs explaining first. */
  startRecording(): void;
  /** Shows the system's prompts, and starts if they leave at least "while using". */
  requestAccessAndStart(): void;
  /** Saves the track and opens it. */
  stopRecording(): void;
}

export function useTrackRecording(): TrackRecording {
  const { t } = useTranslation('tracks');
  const language = useLanguage();
  const router = useRouter();
  const navigation = useNavigation();
  const isOnRecordScreen = usePathname() === recordPath;
  const runSave = useSaveAction();
  const { trackRecorder } = useServices();
  const recording = useTrackRecorderStore((state) => state.recording);
  const nowMs = useNow(recording ? SECOND_MS : MINUTE_MS);

  function summarizeRecording({
    hasUnsavedPoints,
    lastActivityAtMs,
    distanceM,
    startedAt,
  }: ActiveRecording): string {
    if (hasUnsavedPoints) return t('record.storageSummary');
    if (nowMs - lastActivityAtMs > GAP_DURATION_MS) return t('record.noSignalSummary');
    return summarizeTrack(distanceM, nowMs - Date.parse(startedAt), language);
  }

  function startNamedTrack(): Promise<void> {
    return trackRecorder.startRecording({
      name: t('defaultName', { time: formatInstant(Date.now(), language) }),
      notification: { title: t('notification.title'), body: t('notification.body') },
    });
  }

  function reportStartFailure(): void {
    showToast({ tone: 'error', message: t('record.startFailed') });
  }

  async function startIfAllowed(): Promise<void> {
    if ((await trackRecorder.refreshAccess()) === 'always') await startNamedTrack();
    router.navigate(recordPath);
  }

  async function startAfterPrompts(): Promise<void> {
    const access = await trackRecorder.requestAccess();
    if (access === 'always' || access === 'whileUsing') await startNamedTrack();
  }

  function stopAndOpenTrack(): void {
    const trackId = trackRecorder.stopRecording();
    if (trackId === null) {
      showToast({ tone: 'info', message: t('record.nothingRecorded') });
      return;
    }
    showToast({ tone: 'success', message: t('record.saved') });
    if (isOnRecordScreen) router.replace(`/tracks/${trackId}`);
    else router.navigate(`/tracks/${trackId}`);
  }

  // Home's tile changes between Start and Stop, so a second tap would reverse the first.
  function startRecording(): void {
    if (navigation.isFocused()) startIfAllowed().catch(reportStartFailure);
  }

  function stopRecording(): void {
    if (navigation.isFocused() && recording) runSave(stopAndOpenTrack);
  }

  return {
    isRecording: recording !== null,
    summary: recording && summarizeRecording(recording),
    startRecording,
    requestAccessAndStart: () => void startAfterPrompts().catch(reportStartFailure),
    stopRecording,
  };
}
