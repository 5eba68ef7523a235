import type { CurrentMembership } from '@/api/generated/schema';
import { selectApprovedTeam } from '@/services/session/session-state';
import { useSessionStore } from '@/stores/session-store';

export function useMembership(): CurrentMembership | null {
  return useSessionStore((state) => state.membership);
}

export function useApprovedTeam(): CurrentMembership['team'] | null {
  return useSessionStore(selectApprovedTeam);
}
