import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { usePositionProblem } from '@/components/position/use-position-problem';
import { useFixCapture } from '@/hooks/position/use-fix-capture';
import { STREET_ZOOM } from '@/lib/map/camera';
import { usePositionStore } from '@/stores/position-store';
import { showToast } from '@/stores/toast-store';

import { MapButton } from './map-button';
import { useMapCanvas } from './map-canvas-context';

/** Centers the map on the current fix, or says why there is none. */
export function LocateButton() {
  const { t } = useTranslation(['map', 'position']);
  const { showPoint } = useMapCanvas();
  const status = usePositionStore((state) => state.status);
  const problem = usePositionProblem(status);
  const { isCapturing, startCapture, cancelCapture } = useFixCapture(false, (fix) =>
    showPoint(fix, { minimumZoom: STREET_ZOOM }),
  );
  // A fix that comes minutes later must not pull the map away from what the user is reading.
  if (isCapturing && status === 'noFix') cancelCapture();

  function handlePress() {
    if (problem && status !== 'undetermined') {
      return showToast({ tone: 'info', message: problem.title, action: problem.action });
    }
    if (status === 'searching') showToast({ tone: 'info', message: t('position:field.searching') });
    startCapture();
  }

  const idleIcon = problem ? LocateOff : Locate;
  return (
    <MapButton
      icon={status === 'fix' ? LocateFixed : idleIcon}
      color={problem ? 'warning' : 'foreground'}
      label={t('locate')}
      onPress={handlePress}
    />
  );
}
