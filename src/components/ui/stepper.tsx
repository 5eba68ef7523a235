import { selectionAsync } from 'expo-haptics';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { normalizeDigits } from '@/lib/text';

import { IconButton } from './icon-button';
import { Input } from './input';

interface StepperProps {
  /** Names the three controls for screen readers. Wrap the stepper in a `Field` to show it. */
  label: string;
  /** The text in the box. Blank means unknown, which differs from 0. The caller validates it. */
  text: string;
  onChangeText: (text: string) => void;
  min?: number;
  max?: number;
  isInvalid?: boolean;
  /** Defaults to "Unknown". */
  placeholder?: string;
}

/** A count. From blank, minus gives `min` and plus gives 1; minus at `min` returns to blank. */
export function Stepper({
  label,
  text,
  onChangeText,
  min = 0,
  max = 9999,
  isInvalid,
  placeholder,
}: StepperProps) {
  const { t } = useTranslation();
  const digits = normalizeDigits(text.trim());
  const count = /^-?\d+$/.test(digits) ? Number(digits) : null;

  function stepTo(nextCount: number | null) {
    void selectionAsync();
    onChangeText(nextCount === null ? '' : String(Math.min(max, Math.max(min, nextCount))));
  }

  function decrementCount() {
    if (count === null) stepTo(min);
    else stepTo(count <= min ? null : count - 1);
  }

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={Minus}
        label={t('decrease', { label })}
        onPress={decrementCount}
        className="h-auto min-h-13 w-14 bg-inset"
      />
      <Input
        aria-label={label}
        value={text}
        onChangeText={onChangeText}
        placeholder={placeholder ?? t('unknown')}
        inputMode="numeric"
        // On Android, a centered single-line input captures a drag that should scroll the form.
        multiline={Platform.OS === 'android'}
        submitBehavior="blurAndSubmit"
        textAlignVertical="center"
        selectTextOnFocus
        maxLength={12}
        isInvalid={isInvalid}
        containerClassName="flex-1"
        className={text ? 'min-h-0 px-1 font-bold text-[1.25rem]' : 'min-h-0 px-1'}
        style={{ textAlign: 'center' }}
      />
      <IconButton
        icon={Plus}
        label={t('increase', { label })}
        onPress={() => stepTo((count ?? 0) + 1)}
        className="h-auto min-h-13 w-14 bg-inset"
      />
    </View>
  );
}
