import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useIncidentLabel } from '@/hooks/auth/use-incident-label';

/** Light status bar text while a screen with the dark banner is at the top. */
export function LightStatusBar() {
  const isFocused = useIsFocused();
  const isUnderIncidentLabel = useIncidentLabel() !== null;
  return isFocused && !isUnderIncidentLabel ? <StatusBar style="light" /> : null;
}
