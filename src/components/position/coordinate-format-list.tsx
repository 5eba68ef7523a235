import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-row';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useCopyCoordinates } from '@/hooks/position/use-copy-coordinates';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import {
  coordinateFormats,
  formatCoordinates,
  formatGridReference,
} from '@/lib/coordinates/format-coordinates';

/** One position in every format. A tap on a row copies it. */
export function CoordinateFormatList({ coordinates }: { coordinates: Coordinates }) {
  const { t } = useTranslation('position');
  const copyCoordinates = useCopyCoordinates();
  const hasGrid = formatGridReference(coordinates, 'mgrs') !== null;
  const formats = coordinateFormats.filter(
    (format) => hasGrid || (format !== 'utm' && format !== 'mgrs'),
  );

  return (
    <ListGroup>
      {formats.map((format) => {
        const text = formatCoordinates(coordinates, format);
        return (
          <Pressable
            key={format}
            aria-label={t('copyFormat', { format: t(`formats.${format}`), text })}
            onPress={() => copyCoordinates(text)}
            className="min-h-14 flex-row items-center gap-3 py-2.5"
          >
            <View className="flex-1">
              <Text variant="caption">{t(`formats.${format}`)}</Text>
              <Text variant="strong" isNumeric>
                {text}
              </Text>
            </View>
            <Icon as={Copy} size={20} color="muted" />
          </Pressable>
        );
      })}
    </ListGroup>
  );
}
