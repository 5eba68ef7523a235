import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function MissingWaypoint() {
  const { t } = useTranslation('waypoints');
  return <EmptyState icon={MapPinOff} title={t('missing.title')} message={t('missing.message')} />;
}

export function MissingWaypointScreen() {
  const { t } = useTranslation('waypoints');
  return (
    <Screen header={<ScreenHeader title={t('waypoint')} />}>
      <MissingWaypoint />
    </Screen>
  );
}
