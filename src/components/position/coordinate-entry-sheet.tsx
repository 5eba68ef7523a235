import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useLanguage } from '@/hooks/use-language';
import { type Coordinates, roundCoordinates } from '@/lib/coordinates/coordinates';
import {
  coordinateFormats,
  formatCoordinates,
  formatLatitude,
  formatLongitude,
} from '@/lib/coordinates/format-coordinates';
import { formatDistanceAndBearing } from '@/lib/coordinates/format-distance';
import { computeDistanceM } from '@/lib/coordinates/geodesic';
import {
  MAXIMUM_COORDINATE_INPUT_LENGTH,
  parseCoordinates,
} from '@/lib/coordinates/parse-coordinates';

const exampleCoordinates = { lat: 38.8977, lon: -77.0365 };
/** Swapped axes or a missing sign put a position at least this far from the team. */
const SUSPICIOUS_DISTANCE_M = 50_000;

interface CoordinateEntrySheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (coordinates: Coordinates) => void;
}

/** Reads a position from typed or pasted text. The text survives closing the sheet. */
export function CoordinateEntrySheet({ isOpen, onClose, onSubmit }: CoordinateEntrySheetProps) {
  const { t } = useTranslation('position');
  const [keptText, setKeptText] = useState('');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('entry.title')}>
      <CoordinateEntry initialText={keptText} onChangeText={setKeptText} onSubmit={onSubmit} />
    </Sheet>
  );
}

interface CoordinateEntryProps extends Pick<CoordinateEntrySheetProps, 'onSubmit'> {
  initialText: string;
  onChangeText: (text: string) => void;
}

function CoordinateEntry({ initialText, onChangeText, onSubmit }: CoordinateEntryProps) {
  const { t } = useTranslation('position');
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<'emptyClipboard' | 'unreadable'>();
  const coordinates = parseCoordinates(text);

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
    onChangeText(newText);
  }

  async function pasteText() {
    const clipboardText = await getStringAsync().catch(() => '');
    if (!clipboardText.trim()) return setError('emptyClipboard');
    changeText(clipboardText.slice(0, MAXIMUM_COORDINATE_INPUT_LENGTH));
    if (!parseCoordinates(clipboardText)) setError('unreadable');
  }

  function submitText() {
    if (coordinates) onSubmit(roundCoordinates(coordinates));
    else setError('unreadable');
  }

  return (
    <>
      <TextField
        label={t('entry.label')}
        value={text}
        error={error && t(`entry.${error}`)}
        maxLength={MAXIMUM_COORDINATE_INPUT_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={submitText}
        trailing={<IconButton icon={ClipboardPaste} label={t('entry.paste')} onPress={pasteText} />}
      />
      {coordinates ? <Reading coordinates={coordinates} /> : <Examples />}
      <Button label={t('useThisPosition')} onPress={submitText} />
    </>
  );
}

/** Spells out the hemispheres and the distance, which expose a wrong sign or swapped axes. */
function Reading({ coordinates }: { coordinates: Coordinates }) {
  const { t } = useTranslation('position');
  const language = useLanguage();
  const ownPosition = useOwnPosition();
  const title = `${formatLatitude(coordinates.lat, 'decimal')}, ${formatLongitude(coordinates.lon, 'decimal')}`;
  if (!ownPosition) return <Notice tone="success" title={title} />;

  const distance = formatDistanceAndBearing(ownPosition, coordinates, language);
  return computeDistanceM(ownPosition, coordinates) > SUSPICIOUS_DISTANCE_M ? (
    <Notice tone="warning" title={title} message={t('entry.farAway', { distance })} />
  ) : (
    <Notice tone="success" title={title} message={t('fromYou', { distance })} />
  );
}

function Examples() {
  const { t } = useTranslation('position');
  return (
    <View className="gap-1 rounded-card bg-inset p-3">
      {coordinateFormats.map((format) => (
        <View key={format} className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{t(`shortFormats.${format}`)}</Text>
          <Text variant="caption" color="foreground" isNumeric>
            {formatCoordinates(exampleCoordinates, format)}
          </Text>
        </View>
      ))}
    </View>
  );
}
