import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ChoiceSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onChange: (value: Value) => void;
}

/** Chooses one option of a list that is too long to show in place. */
export function ChoiceSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  function selectOption(optionValue: Value) {
    sheetProps.onClose();
    onChange(optionValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={index}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option.value)}
              className={`min-h-13 flex-row items-center gap-3 rounded-card px-3 py-2 ${isSelected ? 'bg-accent-soft' : 'bg-transparent'}`}
            >
              <View className="flex-1">
                <Text variant={isSelected ? 'strong' : 'body'}>{option.label}</Text>
                {option.description ? <Text variant="caption">{option.description}</Text> : null}
              </View>
              {isSelected ? <Icon as={Check} color="accentText" /> : null}
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
