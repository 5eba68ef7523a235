import { usePreference } from '@/hooks/use-preference';

import { useMembership } from './use-membership';

/** Join Team opens by itself until the user has entered a code or chosen to go on without one. */
export function useJoinPrompt(): { isDue: boolean; postponePrompt: () => void } {
  const membership = useMembership();
  const [isPostponed, setIsPostponed] = usePreference<boolean>('isJoinPostponed');
  return { isDue: !membership && !isPostponed, postponePrompt: () => setIsPostponed(true) };
}
