import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFixDescription } from '@/hooks/position/use-fix-description';
import type { Position } from '@/lib/coordinates/coordinates';
import { formatCoordinates } from '@/lib/coordinates/format-coordinates';
import { useSettingsStore } from '@/stores/settings-store';

interface PositionValueProps {
  position: Position | undefined;
  /** Known only for a fix that was taken since the screen opened. */
  measuredAtMs: number | undefined;
  isInvalid: boolean;
  onClear: () => void;
  /** Present once a position has been cleared. */
  onUndoClear?: () => void;
}

/** The box of a `PositionField` that shows its value. */
export function PositionValue({
  position,
  measuredAtMs,
  isInvalid,
  onClear,
  onUndoClear,
}: PositionValueProps) {
  const { t } = useTranslation(['position', 'common']);
  const coordinateFormat = useSettingsStore((state) => state.coordinateFormat);
  return (
    <View
      className={`min-h-15 flex-row items-center gap-2 rounded-card border py-1 ps-3 ${isInvalid ? 'border-danger bg-danger-soft/40' : 'border-border bg-inset'}`}
    >
      <Icon as={MapPin} color={position ? 'accentText' : 'muted'} />
      {position ? (
        <>
          <View className="flex-1">
            <Text variant="strong" isNumeric selectable>
              {formatCoordinates(position, coordinateFormat)}
            </Text>
            <SourceCaption accuracyM={position.accuracyM} timestampMs={measuredAtMs} />
          </View>
          <IconButton icon={X} color="muted" label={t('field.clear')} onPress={onClear} />
        </>
      ) : (
        <>
          <Text color="muted" className="flex-1">
            {t(onUndoClear ? 'field.cleared' : 'field.empty')}
          </Text>
          {onUndoClear ? (
            <Button
              variant="link"
              className="px-3"
              label={t('common:undo')}
              onPress={onUndoClear}
            />
          ) : null}
        </>
      )}
    </View>
  );
}

function SourceCaption(fix: { accuracyM: number | undefined; timestampMs: number | undefined }) {
  const { t } = useTranslation('position');
  const description = useFixDescription(fix);
  return (
    <Text variant="caption" isNumeric>
      {description ? t('gpsAccuracy', { accuracy: description }) : t('field.setByHand')}
    </Text>
  );
}
