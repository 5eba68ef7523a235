import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

/** Options whose labels together are longer than this are stacked. */
const MAX_ROW_CHARACTER_COUNT = 32;

interface ChoiceButtonsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: unknown;
  onChange: (value: Value | undefined) => void;
  /** Pressing the chosen option clears it. Off for a required answer: gloves press twice. */
  isClearable: boolean;
  isInvalid: boolean;
}

/** A few options, all visible. None is chosen until the user presses one. */
export function ChoiceButtons<Value extends string | boolean>({
  label,
  options,
  value,
  onChange,
  isClearable,
  isInvalid,
}: ChoiceButtonsProps<Value>) {
  const characterCount = options.reduce((count, option) => count + option.label.length, 0);
  const isStacked = characterCount > MAX_ROW_CHARACTER_COUNT;

  function selectOption(optionValue: Value) {
    void selectionAsync();
    onChange(isClearable && optionValue === value ? undefined : optionValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={isStacked ? 'gap-2' : 'flex-row flex-wrap gap-2'}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSelected' : 'foreground';
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            className={mergeClasses(
              'min-h-13 max-w-full flex-row items-center gap-2 rounded-card border border-outline bg-surface px-3 py-2',
              isStacked ? 'justify-between' : 'min-w-16 grow justify-center px-2',
              isInvalid && 'border-2 border-danger bg-danger-soft/40',
              isSelected && 'bg-selected',
              isSelected && !isInvalid && 'border-selected',
            )}
          >
            <Text variant="strong" color={color} className="shrink">
              {option.label}
            </Text>
            {isSelected && isStacked ? <Icon as={Check} size={20} color={color} /> : null}
          </Pressable>
        );
      })}
    </View>
  );
}
