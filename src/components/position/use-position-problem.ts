import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';

import type { PositionStatus } from '@/services/position/position-state';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

export interface PositionProblem {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

const problemIcons = {
  undetermined: Locate,
  denied: MapPinOff,
  servicesOff: LocateOff,
  approximate: CircleDashed,
  noFix: Satellite,
};

/** Explains why there is no fix and offers the remedy. Null with a fix or during the search. */
export function usePositionProblem(status: PositionStatus): PositionProblem | null {
  const { t } = useTranslation(['position', 'common']);
  const { adapters, positionTracker } = useServices();
  if (status === 'fix' || status === 'searching') return null;

  function createSettingsAction(openSettings: () => Promise<void>): PositionProblem['action'] {
    const reportFailure = () => showToast({ tone: 'error', message: t('settingsFailed') });
    return { label: t('common:openSettings'), onPress: () => openSettings().catch(reportFailure) };
  }

  const actions = {
    undetermined: { label: t('allowLocation'), onPress: positionTracker.requestPermission },
    denied: createSettingsAction(adapters.system.openSettings),
    approximate: createSettingsAction(adapters.system.openSettings),
    servicesOff: createSettingsAction(adapters.location.openServicesSettings),
    noFix: undefined,
  };
  return {
    icon: problemIcons[status],
    title: t(`problems.${status}.title`),
    message: t(`problems.${status}.message`),
    action: actions[status],
  };
}
