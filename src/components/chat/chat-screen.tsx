import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { MembershipNotice } from '@/components/team/membership-notice';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { Message } from '@/db/schema/messages';
import { useApprovedTeam } from '@/hooks/auth/use-membership';
import { useChatMessages } from '@/hooks/chat/use-chat-messages';
import type { ChatRow } from '@/lib/chat-rows';
import { useIsOnline } from '@/stores/sync-store';

import { MessageComposer } from './message-composer';
import { MessageRow } from './message-row';

const bottomAnchoring = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function ChatScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const team = useApprovedTeam();
  const isOnline = useIsOnline();
  const { rows, olderStatus, showOlderMessages } = useChatMessages();
  const listRef = useRef<FlashListRef<ChatRow<Message>>>(null);

  const olderHeaders = {
    idle: null,
    loading: <LoadingState />,
    failed: (
      <Notice
        tone="neutral"
        className="mt-3"
        message={t('olderFailed')}
        action={{ label: t('common:retry'), onPress: showOlderMessages }}
      />
    ),
  };

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader isTab title={t('title')} subtitle={team?.name} />}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        {team && !isOnline ? (
          <Notice tone="warning" message={t('offline')} className="rounded-none px-4 py-2" />
        ) : null}
        {team && rows.length > 0 ? (
          // A list shorter than the screen ignores its own bottom padding.
          <View className="flex-1 pb-2">
            <FlashList
              ref={listRef}
              data={rows}
              keyExtractor={(row) => row.message.id}
              renderItem={({ item }) => <MessageRow row={item} />}
              maintainVisibleContentPosition={bottomAnchoring}
              onStartReached={showOlderMessages}
              ListHeaderComponent={olderHeaders[olderStatus]}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingHorizontal: 16 }}
            />
          </View>
        ) : (
          <ScrollView contentContainerClassName="grow p-4">
            <MembershipNotice />
            <EmptyState
              icon={MessageSquare}
              title={t('empty.title')}
              message={team ? t('empty.message') : t('empty.noTeam')}
            />
          </ScrollView>
        )}
        <MessageComposer onSent={() => listRef.current?.scrollToEnd()} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
