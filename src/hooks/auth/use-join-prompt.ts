import { useSaveAction } from '@/hooks/use-save-action';
import { useServices } from '@/stores/use-services';

import { useMembership } from './use-membership';

const POSTPONED_KEY = 'isJoinPostponed';

/** Join Team opens by itself until the user has entered a code or chosen to go on without one. */
export function useJoinPrompt(): { isDue: boolean; postponePrompt: () => void } {
  const { preferences } = useServices().repositories;
  const membership = useMembership();
  const runSave = useSaveAction();
  return {
    // Read directly: a query refreshes a turn later, after Home would have redirected again.
    isDue: !membership && !preferences.get<boolean>(POSTPONED_KEY),
    postponePrompt: () => runSave(() => preferences.set(POSTPONED_KEY, true)),
  };
}
