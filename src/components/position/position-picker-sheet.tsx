import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Crosshair } from '@/components/map/crosshair';
import { MapCanvas } from '@/components/map/map-canvas';
import type { MapCanvasHandle } from '@/components/map/map-canvas-context';
import { MapControls } from '@/components/map/map-controls';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMapLayerData } from '@/hooks/map/use-map-layer-data';
import { useMapRecords } from '@/hooks/map/use-map-records';
import { useStartBounds } from '@/hooks/map/use-start-bounds';
import { type Coordinates, roundCoordinates } from '@/lib/coordinates/coordinates';
import { formatCoordinates } from '@/lib/coordinates/format-coordinates';
import { worldCamera } from '@/lib/map/camera';
import { useSettingsStore } from '@/stores/settings-store';

/** Below this zoom level one point on the screen is wider than a building. */
const MINIMUM_PICK_ZOOM = 12;

interface PositionPickerSheetProps {
  isOpen: boolean;
  initialPosition: Coordinates | undefined;
  onClose: () => void;
  onSubmit: (coordinates: Coordinates) => void;
}

/** Picks a position by moving the map under a fixed crosshair, which a finger never covers. */
export function PositionPickerSheet({ isOpen, onClose, ...props }: PositionPickerSheetProps) {
  const { t } = useTranslation('position');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('picker.title')} isFullHeight>
      <PositionPicker {...props} />
    </Sheet>
  );
}

function PositionPicker({
  initialPosition,
  onSubmit,
}: Pick<PositionPickerSheetProps, 'initialPosition' | 'onSubmit'>) {
  const { t } = useTranslation('position');
  const coordinateFormat = useSettingsStore((state) => state.coordinateFormat);
  const canvasRef = useRef<MapCanvasHandle>(null);
  const records = useMapRecords();
  const layerData = useMapLayerData(records);
  const startBounds = useStartBounds(records, initialPosition);
  const [camera, setCamera] = useState(worldCamera);
  const isCloseEnough = camera.zoom >= MINIMUM_PICK_ZOOM;

  return (
    <>
      <View className="flex-1 overflow-hidden border-y border-border">
        <MapCanvas
          ref={canvasRef}
          layerData={layerData}
          fitBounds={startBounds}
          showsOwnPosition
          onCameraChange={setCamera}
          onLongPress={(point) => canvasRef.current?.showPoint(point)}
        >
          <Crosshair isPicking />
          <MapControls />
        </MapCanvas>
      </View>
      <View className="gap-3 p-4">
        <View>
          <Text variant="heading" isNumeric>
            {formatCoordinates(camera.center, coordinateFormat)}
          </Text>
          <Text variant="caption">{t(isCloseEnough ? 'picker.hint' : 'picker.zoomIn')}</Text>
        </View>
        <Button
          label={t('useThisPosition')}
          isDisabled={!isCloseEnough}
          onPress={() => onSubmit(roundCoordinates(camera.center))}
        />
      </View>
    </>
  );
}
