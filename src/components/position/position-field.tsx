import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocationFix } from '@/adapters/location';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Field, type FieldProps } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { useFixCapture } from '@/hooks/position/use-fix-capture';
import { useReceiver } from '@/hooks/position/use-position';
import type { Position } from '@/lib/coordinates/coordinates';
import { computeDistanceM } from '@/lib/coordinates/geodesic';
import { convertFixToPosition, POOR_ACCURACY_M } from '@/services/position/position-state';
import { useServices } from '@/stores/use-services';

import { CaptureStatus } from './capture-status';
import { CoordinateEntrySheet } from './coordinate-entry-sheet';
import { PositionPickerSheet } from './position-picker-sheet';
import { PositionValue } from './position-value';

interface PositionFieldProps extends FieldProps {
  value: Position | undefined;
  onChange: (value: Position | undefined) => void;
  /** Fills a field that is empty on mount with the first fix, without a tap. */
  takesFirstFix?: boolean;
}

/** Takes a position from the receiver, from typed or pasted text, or from the map. */
export function PositionField({
  value,
  onChange,
  takesFirstFix = false,
  ...fieldProps
}: PositionFieldProps) {
  const { t } = useTranslation('position');
  const { map } = useServices().adapters;
  const [openSheet, setOpenSheet] = useState<'entry' | 'picker' | null>(null);
  const [takenFix, setTakenFix] = useState<LocationFix | null>(null);
  const [clearedPosition, setClearedPosition] = useState<Position>();
  const { isCapturing, startCapture, cancelCapture } = useFixCapture(
    takesFirstFix && !value,
    applyFix,
  );
  // An empty field warms the receiver up, so that "Use my position" answers at once.
  useReceiver({ isEnabled: !value });

  function applyFix(fix: LocationFix) {
    setTakenFix(fix);
    onChange(convertFixToPosition(fix));
  }

  function applyLastFix(fix: LocationFix) {
    cancelCapture();
    applyFix(fix);
  }

  function applyPosition(position: Position | undefined) {
    cancelCapture();
    setOpenSheet(null);
    setTakenFix(null);
    onChange(position);
  }

  function clearPosition() {
    applyPosition(undefined);
    setClearedPosition(value);
  }

  const isTakenFixShown = takenFix && value && computeDistanceM(takenFix, value) < 1;
  const hasPoorAccuracy = (value?.accuracyM ?? 0) > POOR_ACCURACY_M;
  return (
    <Field {...fieldProps}>
      <PositionValue
        position={value}
        measuredAtMs={isTakenFixShown ? takenFix.timestampMs : undefined}
        isInvalid={Boolean(fieldProps.error)}
        onClear={clearPosition}
        onUndoClear={clearedPosition && (() => applyPosition(clearedPosition))}
      />
      {isCapturing ? <CaptureStatus onUseLastFix={applyLastFix} onCancel={cancelCapture} /> : null}
      {hasPoorAccuracy && !isCapturing ? (
        <Notice tone="warning" message={t('field.poorAccuracy')} />
      ) : null}
      {isCapturing ? null : (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('field.useMyPosition')}
          onPress={startCapture}
        />
      )}
      <View className="-my-1">
        <ButtonRow>
          <Button
            variant="link"
            icon={Keyboard}
            label={t('field.typeOrPaste')}
            onPress={() => setOpenSheet('entry')}
          />
          {map.isAvailable() ? (
            <Button
              variant="link"
              icon={MapIcon}
              label={t('field.pickOnMap')}
              onPress={() => setOpenSheet('picker')}
            />
          ) : null}
        </ButtonRow>
      </View>
      <CoordinateEntrySheet
        isOpen={openSheet === 'entry'}
        onClose={() => setOpenSheet(null)}
        onSubmit={applyPosition}
      />
      <PositionPickerSheet
        isOpen={openSheet === 'picker'}
        initialPosition={value}
        onClose={() => setOpenSheet(null)}
        onSubmit={applyPosition}
      />
    </Field>
  );
}
