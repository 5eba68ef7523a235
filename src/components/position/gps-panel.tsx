import { useRouter } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useReceiver } from '@/hooks/position/use-position';
import { usePositionStore } from '@/stores/position-store';

import { CoordinateFormatList } from './coordinate-format-list';
import { FixCard } from './fix-card';
import { usePositionProblem } from './use-position-problem';

export function GpsPanel() {
  const { t } = useTranslation('position');
  const router = useRouter();
  useReceiver({ mayPrompt: true });
  const status = usePositionStore((state) => state.status);

  return (
    <Screen
      header={<ScreenHeader title={t('panel.title')} subtitle={t('panel.datum')} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={MapIcon}
            label={t('panel.openMap')}
            onPress={() => router.dismissTo('/map')}
          />
          <Button
            variant={status === 'fix' ? 'primary' : 'secondary'}
            icon={MapPinPlus}
            label={t('panel.markWaypoint')}
            onPress={() => router.navigate('/waypoints/new')}
          />
        </ButtonRow>
      }
    >
      <GpsPanelContent />
    </Screen>
  );
}

function GpsPanelContent() {
  const { t } = useTranslation('position');
  const status = usePositionStore((state) => state.status);
  const lastFix = usePositionStore((state) => state.lastFix);
  const problem = usePositionProblem(status);

  if (lastFix) {
    return (
      <>
        {problem ? <Notice tone="warning" {...problem} /> : null}
        <FixCard fix={lastFix} status={status} />
        <CoordinateFormatList coordinates={lastFix} />
      </>
    );
  }
  if (!problem) return <LoadingState message={t('panel.searching')} />;
  return (
    <EmptyState tone="warning" icon={problem.icon} title={problem.title} message={problem.message}>
      {problem.action ? <Button {...problem.action} /> : null}
    </EmptyState>
  );
}
