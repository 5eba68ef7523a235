import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useApprovedTeam } from '@/hooks/auth/use-membership';
import { useSaveAction } from '@/hooks/use-save-action';
import { MAX_MESSAGE_LENGTH } from '@/lib/chat-rows';
import { toOffsetIsoString } from '@/lib/time';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

const DRAFT_KEY = 'chat.draft';
const DOUBLE_TAP_MS = 1000;
const COUNTER_THRESHOLD = 0.8 * MAX_MESSAGE_LENGTH;

export function MessageComposer({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation(['chat', 'common']);
  const { messages, preferences } = useServices().repositories;
  const isLargeText = useIsLargeText();
  const team = useApprovedTeam();
  const runSave = useSaveAction();
  const [draft, setDraft] = useState(() => preferences.get<string>(DRAFT_KEY) ?? '');
  const lastSentAtMsRef = useRef(-Infinity);
  const text = draft.trim();
  // The input has no maxLength, which would cut a pasted text without a word.
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  function changeDraft(nextDraft: string) {
    setDraft(nextDraft);
    try {
      preferences.set(DRAFT_KEY, nextDraft);
    } catch {
      showToast({ tone: 'error', message: t('common:saveFailed') });
    }
  }

  function findRefusalMessage() {
    if (!team) return t('refusals.noTeam');
    if (!text) return t('refusals.empty');
    return isTooLong ? t('refusals.tooLong', { max: MAX_MESSAGE_LENGTH }) : null;
  }

  function sendMessage() {
    // A refusal of the emptied box would read as if the message just sent had failed.
    if (!text && performance.now() - lastSentAtMsRef.current < DOUBLE_TAP_MS) return;
    const refusal = findRefusalMessage();
    if (refusal) {
      showToast({ tone: 'error', message: refusal });
      return;
    }
    if (runSave(() => messages.saveAndEnqueue({ text, sentAt: toOffsetIsoString(new Date()) }))) {
      lastSentAtMsRef.current = performance.now();
      changeDraft('');
      onSent();
    }
  }

  return (
    <View className="gap-1 border-t border-border bg-surface px-4 py-2.5">
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          numberOfLines={draft ? undefined : 1}
          aria-label={t('message')}
          placeholder={t(isLargeText ? 'message' : 'placeholder')}
          value={draft}
          onChangeText={changeDraft}
          isInvalid={isTooLong}
          containerClassName="min-h-[54px] flex-1"
          className="max-h-32 min-h-0 py-3.5"
        />
        <IconButton
          icon={SendHorizontal}
          color="onAccent"
          label={t('send')}
          onPress={sendMessage}
          className="size-[54px] bg-accent"
        />
      </View>
      {text.length > COUNTER_THRESHOLD ? (
        <Text variant="caption" color={isTooLong ? 'danger' : 'muted'} isNumeric>
          {text.length} / {MAX_MESSAGE_LENGTH}
        </Text>
      ) : null}
    </View>
  );
}
