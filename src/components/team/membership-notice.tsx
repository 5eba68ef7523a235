import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/hooks/auth/use-membership';

const tones = { none: 'info', pending: 'warning', declined: 'danger', removed: 'danger' } as const;

/** Says why records stay on the phone, for every membership state but approved. */
export function MembershipNotice({ hasAction = true }: { hasAction?: boolean }) {
  const { t } = useTranslation('team');
  const router = useRouter();
  const membership = useMembership();
  const state = membership?.state ?? 'none';
  if (state === 'approved') return null;

  const explanation = t(`membership.${state}.message`, { team: membership?.team.name });
  const reason = state === 'declined' ? membership?.declineReason : null;
  const action = {
    label: state === 'none' ? t('join.title') : t('join.anotherCode'),
    onPress: () => router.navigate('/join-team'),
  };
  return (
    <Notice
      tone={tones[state]}
      title={t(`membership.${state}.title`)}
      message={reason ? `${explanation}\n${t('membership.reason', { reason })}` : explanation}
      action={hasAction && state !== 'pending' ? action : undefined}
    />
  );
}
