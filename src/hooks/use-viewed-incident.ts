import type { IncidentSummary } from '@/api/generated/schema';
import { selectViewedIncident } from '@/services/session/session-state';
import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';

/** The incident that lists and the map show. Null without a team. */
export function useViewedIncident(): IncidentSummary | null {
  const viewedIncidentId = useSettingsStore((state) => state.viewedIncidentId);
  return useSessionStore((state) => selectViewedIncident(state, viewedIncidentId));
}
