import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import {
  useOutboxSections,
  useOutboxStatus,
  useTransferableGroups,
} from '@/hooks/outbox/use-outbox';
import { useLanguage } from '@/hooks/use-language';
import { useSaveAction } from '@/hooks/use-save-action';
import { formatInstant } from '@/lib/time';
import type { OutboxEntry } from '@/services/outbox/outbox-entries';
import { useSyncStore } from '@/stores/sync-store';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

import { getRecordRepository } from './get-record-repository';
import { OutboxList } from './outbox-list';
import { StatusCard } from './status-card';
import { TransferableGroupCard } from './transferable-group-card';

/** `unqueuedCount` counts the records that await Upload, which Send now leaves on the phone. */
function SendNowButton({ unqueuedCount }: { unqueuedCount: number }) {
  const { t } = useTranslation('outbox');
  const { teamSync } = useServices();
  const [isSending, setIsSending] = useState(false);

  async function handlePress() {
    setIsSending(true);
    await teamSync.syncNow();
    setIsSending(false);
    if (['unreachable', 'captivePortal'].includes(teamSync.store.getState().serverStatus)) {
      showToast({ tone: 'info', message: t('stillUnreachable') });
    } else if (unqueuedCount > 0) {
      showToast({ tone: 'info', message: t('stillUnqueued', { count: unqueuedCount }) });
    }
  }

  return (
    <Button
      variant="link"
      className="max-w-[50%]"
      label={t('actions.sendNow')}
      isLoading={isSending}
      onPress={() => void handlePress()}
    />
  );
}

function UploadAllButton({ entries }: { entries: OutboxEntry[] }) {
  const { t } = useTranslation('outbox');
  const { database, repositories } = useServices();
  const runSave = useSaveAction();

  function enqueueEntries() {
    for (const { recordType, recordId } of entries) {
      getRecordRepository(repositories, recordType).enqueue(recordId);
    }
  }

  return (
    <Button
      icon={CloudUpload}
      label={t('actions.uploadAll', { count: entries.length })}
      onPress={() => runSave(() => database.runTransaction(enqueueEntries))}
    />
  );
}

function EmptyOutbox() {
  const { t } = useTranslation('outbox');
  const language = useLanguage();
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);
  return (
    <EmptyState
      icon={CloudCheck}
      tone="success"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      {lastSyncedAt ? (
        <Text variant="caption" className="text-center">
          {t('empty.lastSynced', { time: formatInstant(new Date(lastSyncedAt), language) })}
        </Text>
      ) : null}
    </EmptyState>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation('outbox');
  const sections = useOutboxSections();
  const { failed, ready, waiting } = sections;
  const transferableGroups = useTransferableGroups();
  const status = useOutboxStatus(waiting);
  const isStorageFull = useSyncStore((state) => state.isStorageFull);
  const hasQueuedEntries = failed.length + waiting.length > 0;
  const hasEntries = hasQueuedEntries || ready.length > 0;
  // "Sending starts by itself" is not true of a record that awaits Upload.
  const showsStatus = status !== 'idle' && (hasQueuedEntries || status === 'signInNeeded');
  const unsentPhotos = [...waiting, ...failed]
    .flatMap((entry) => entry.unsentPhotos)
    .filter((photo) => photo.state !== 'failed');

  const notices = [
    isStorageFull && <Notice key="storage" tone="danger" message={t('storageFull')} />,
    showsStatus && <StatusCard key="status" status={status} unsentPhotos={unsentPhotos} />,
    ...transferableGroups.map((group) => (
      <TransferableGroupCard key={`${group.accountId}/${group.teamId}`} group={group} />
    )),
  ].filter(Boolean);

  return (
    <Screen
      header={
        <ScreenHeader
          isTab
          title={t('title')}
          actions={<SendNowButton unqueuedCount={ready.length} />}
        />
      }
      footer={ready.length > 0 ? <UploadAllButton entries={ready} /> : null}
      isScrollable={!hasEntries}
    >
      {hasEntries ? (
        <OutboxList
          sections={sections}
          header={<View className={notices.length > 0 ? 'gap-2.5 pt-2.5' : ''}>{notices}</View>}
        />
      ) : (
        <>
          {notices}
          {transferableGroups.length === 0 ? <EmptyOutbox /> : null}
        </>
      )}
    </Screen>
  );
}
