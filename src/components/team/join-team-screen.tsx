import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/auth/account-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { RecordRow } from '@/components/ui/record-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useJoinPrompt } from '@/hooks/auth/use-join-prompt';
import { useMembership } from '@/hooks/auth/use-membership';
import { useRequestForm } from '@/hooks/auth/use-request-form';
import { useGoBack } from '@/hooks/use-go-back';
import { joinTeamSchema } from '@/lib/account-schemas';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

import { MembershipNotice } from './membership-notice';

export function JoinTeamScreen() {
  const { t } = useTranslation('team');
  const membership = useMembership();
  const goBack = useGoBack();
  const [isEnteringCode, setIsEnteringCode] = useState(membership?.state !== 'pending');
  const approvedTeamName =
    !isEnteringCode && membership?.state === 'approved' ? membership.team.name : null;

  useEffect(() => {
    if (approvedTeamName === null) return;
    showToast({ tone: 'success', message: t('join.approved', { team: approvedTeamName }) });
    goBack();
  }, [approvedTeamName, goBack, t]);

  if (isEnteringCode || membership?.state !== 'pending') {
    return <TeamCodeStep onRequested={() => setIsEnteringCode(false)} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('join.title')} />}
      footer={<Button label={t('join.startWorking')} onPress={goBack} />}
    >
      <EmptyState
        tone="warning"
        icon={Hourglass}
        title={t('membership.pending.title')}
        message={t('membership.pending.message', { team: membership.team.name })}
      >
        <Button
          variant="link"
          label={t('join.anotherCode')}
          onPress={() => setIsEnteringCode(true)}
        />
      </EmptyState>
    </Screen>
  );
}

function TeamCodeStep({ onRequested }: { onRequested: () => void }) {
  const { t } = useTranslation('team');
  const { session } = useServices();
  const membership = useMembership();
  const isLargeText = useIsLargeText();
  const { postponePrompt } = useJoinPrompt();
  const goBack = useGoBack();
  const { control, isSubmitting, submitForm } = useRequestForm({
    schema: joinTeamSchema,
    defaultValues: { teamCode: '' },
    fieldNamesByErrorCode: { unknown_team_code: 'teamCode' },
    async sendRequest({ teamCode }) {
      await session.joinTeam(teamCode);
      onRequested();
    },
  });
  const hasTeam = membership?.state === 'approved' || membership?.state === 'pending';

  function leaveScreen() {
    postponePrompt();
    goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('join.title')} onBack={leaveScreen} />}
      footer={<Button label={t('join.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {membership && !hasTeam ? <MembershipNotice hasAction={false} /> : null}
      {membership?.state === 'approved' ? (
        <Notice tone="warning" message={t('join.switchWarning', { team: membership.team.name })} />
      ) : null}
      <Card className="gap-4 p-4">
        <RecordRow
          leading={<IconTile icon={Users} />}
          title={t('join.heading')}
          details={[t('join.intro')]}
        />
        <AccountField
          control={control}
          name="teamCode"
          label={t('join.code')}
          helpText={t('join.codeHelp')}
          autoCapitalize="characters"
          maxLength={40}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          className={`font-bold tracking-[3px] ${isLargeText ? 'text-[1rem]' : 'text-[1.5rem]'}`}
          style={{ textAlign: 'center' }}
        />
      </Card>
      {hasTeam ? null : <Button variant="link" label={t('join.skip')} onPress={leaveScreen} />}
    </Screen>
  );
}
