import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import ServerOff from 'lucide-react-native/icons/server-off';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';
import type { Photo } from '@/db/schema/photos';
import { useRetryCountdown } from '@/hooks/outbox/use-retry-countdown';
import { useLanguage } from '@/hooks/use-language';
import { formatByteCount } from '@/lib/text';
import { computePhotoProgress, type OutboxStatus } from '@/services/outbox/outbox-status';
import { throttleKey } from '@/services/queue/retry-schedule';
import { useSessionStore } from '@/stores/session-store';
import { useSyncStore } from '@/stores/sync-store';
import { useServices } from '@/stores/use-services';

import { formatWait } from './format-wait';

type ShownStatus = Exclude<OutboxStatus, 'idle'>;

const statusStyles: Record<ShownStatus, { icon: LucideIcon; tone: Tone }> = {
  signInNeeded: { icon: LogIn, tone: 'danger' },
  noTeam: { icon: Users, tone: 'info' },
  pending: { icon: Hourglass, tone: 'warning' },
  declined: { icon: UserX, tone: 'danger' },
  removed: { icon: UserX, tone: 'danger' },
  captivePortal: { icon: Wifi, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'warning' },
  unreachable: { icon: ServerOff, tone: 'warning' },
  throttled: { icon: Hourglass, tone: 'warning' },
  sendingRecords: { icon: CloudUpload, tone: 'neutral' },
  sendingPhotos: { icon: CloudUpload, tone: 'neutral' },
  photosHeld: { icon: Wifi, tone: 'info' },
  retrying: { icon: Clock, tone: 'warning' },
};

function PhotoProgressRow({ unsentPhotos }: { unsentPhotos: Photo[] }) {
  const { t } = useTranslation('outbox');
  const language = useLanguage();
  const photoProgress = useSyncStore((state) => state.photoProgress);
  const sentPhotoCount = useSyncStore((state) => state.sentPhotoCount);
  const progress = computePhotoProgress(unsentPhotos, { photoProgress, sentPhotoCount });
  const label = t('photoProgress', { sentCount: progress.sentCount, count: progress.totalCount });
  return (
    <>
      <ProgressBar fraction={progress.fraction} label={label} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" isNumeric>
          {label}
        </Text>
        <Text variant="caption" isNumeric>
          {t('bytesLeft', { size: formatByteCount(progress.remainingByteCount, language) })}
        </Text>
      </View>
    </>
  );
}

function StatusAction({ status }: { status: ShownStatus }) {
  const { t } = useTranslation('outbox');
  const router = useRouter();
  const { uploadQueue } = useServices();
  switch (status) {
    case 'signInNeeded':
      return <Button label={t('actions.signIn')} onPress={() => router.navigate('/sign-in')} />;
    case 'noTeam':
    case 'declined':
    case 'removed':
      return <Button label={t('actions.joinTeam')} onPress={() => router.navigate('/join-team')} />;
    case 'photosHeld':
      return (
        <Button
          variant="secondary"
          label={t('actions.sendPhotos')}
          onPress={uploadQueue.liftPhotoHold}
        />
      );
    default:
      return null;
  }
}

interface StatusCardProps {
  status: ShownStatus;
  unsentPhotos: Photo[];
}

export function StatusCard({ status, unsentPhotos }: StatusCardProps) {
  const { t } = useTranslation('outbox');
  const teamName = useSessionStore((state) => state.membership?.team.name);
  const wait = formatWait(useRetryCountdown([throttleKey]) ?? 1);
  const showsPhotos = status === 'sendingPhotos' || status === 'photosHeld';
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-start gap-3">
        <IconTile {...statusStyles[status]} />
        <View className="flex-1">
          <Text variant="strong" aria-live="polite">
            {t(`status.${status}.title`)}
          </Text>
          <Text variant="caption">{t(`status.${status}.message`, { teamName, wait })}</Text>
        </View>
      </View>
      {showsPhotos ? <PhotoProgressRow unsentPhotos={unsentPhotos} /> : null}
      <StatusAction status={status} />
    </Card>
  );
}
