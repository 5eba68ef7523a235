import { useTranslation } from 'react-i18next';

import { useViewedIncident } from '@/hooks/use-viewed-incident';
import { joinDetails } from '@/lib/text';

import { useApprovedTeam } from './use-membership';

/** Returns the warning that every screen carries for an exercise or a past incident, or null. */
export function useIncidentLabel(): string | null {
  const { t } = useTranslation('team');
  const incident = useViewedIncident();
  const currentIncidentId = useApprovedTeam()?.currentIncident.id;
  if (!incident) return null;
  const warnings = [
    ...(incident.isExercise ? [t('exercise')] : []),
    ...(incident.id === currentIncidentId ? [] : [t('pastIncident')]),
  ];
  return warnings.length > 0 ? joinDetails(...warnings, incident.name) : null;
}
