import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import type { Message } from '@/db/schema/messages';
import { useDayLabel } from '@/hooks/use-day-label';
import { useLanguage } from '@/hooks/use-language';
import { useSaveAction } from '@/hooks/use-save-action';
import type { ChatRow } from '@/lib/chat-rows';
import { formatInstant, formatTime } from '@/lib/time';
import { useServices } from '@/stores/use-services';

const stateIcons = { local: Clock, queued: Clock, sent: Check, failed: TriangleAlert };

export function MessageRow({ row }: { row: ChatRow<Message> }) {
  const { t } = useTranslation(['chat', 'common']);
  const { uploadQueue } = useServices();
  const language = useLanguage();
  const getDayLabel = useDayLabel();
  const runSave = useSaveAction();
  const { message, shownAt, startsDay, startsGroup, isLate } = row;
  const isOwn = message.authorId === message.accountId;
  const hasFailed = message.state === 'failed';
  const ownDetailColor = hasFailed ? 'onBanner' : 'onBannerMuted';
  const detailColor = isOwn ? ownDetailColor : 'muted';
  const ownFillClass = hasFailed
    ? 'border-danger-fill bg-danger-fill'
    : 'border-slate-fill bg-slate-fill';

  return (
    <View className={startsGroup ? 'pt-3' : 'pt-1'}>
      {startsDay ? (
        <SectionHeading title={getDayLabel(shownAt)} className="pb-3 text-center" />
      ) : null}
      <View
        accessible
        className={`max-w-[85%] gap-0.5 rounded-[16px] border px-3 py-2 ${isOwn ? `self-end rounded-ee-[4px] ${ownFillClass}` : 'self-start rounded-ss-[4px] border-border bg-surface'}`}
      >
        {startsGroup && !isOwn ? (
          <Text variant="caption" color="accentText" className="font-semibold" numberOfLines={1}>
            {message.authorName ?? t('common:formerMember')}
          </Text>
        ) : null}
        <Text testID="chat-text" selectable color={isOwn ? 'onBanner' : 'foreground'}>
          {message.text}
        </Text>
        {isLate ? (
          <Text
            variant="caption"
            color={isOwn ? 'onBannerWarning' : 'warning'}
            className="font-medium"
          >
            {t('writtenAt', { time: formatInstant(message.sentAt, language) })}
          </Text>
        ) : null}
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="caption" color={detailColor} isNumeric className="shrink">
            {formatTime(shownAt)}
            {isOwn
              ? ` · ${t(`states.${message.state === 'local' ? 'queued' : message.state}`)}`
              : null}
          </Text>
          {isOwn ? <Icon as={stateIcons[message.state]} size={14} color={detailColor} /> : null}
        </View>
      </View>
      {hasFailed ? (
        <Button
          variant="dangerLink"
          icon={RotateCw}
          label={t('common:retry')}
          onPress={() => runSave(() => uploadQueue.retryRecord(message.id))}
          className="self-end"
        />
      ) : null}
    </View>
  );
}
