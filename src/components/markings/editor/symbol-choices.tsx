import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

interface SymbolChoicesProps<Value> {
  label: string;
  /** An option shows its icon, or else its label of one character. */
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  /** Receives null when the chosen option is pressed again. */
  onChange: (value: Value | null) => void;
}

/** Up to five options that share one row on the narrowest phone. */
export function SymbolChoices<Value>({
  label,
  options,
  value,
  onChange,
}: SymbolChoicesProps<Value>) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-1.5">
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onSelected' : 'foreground';
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : option.value)}
              className={`min-h-13 flex-1 items-center justify-center rounded-card border ${isSelected ? 'border-selected bg-selected' : 'border-outline bg-surface'}`}
            >
              {option.icon ? (
                <Icon as={option.icon} color={color} />
              ) : (
                <Text variant="heading" color={color}>
                  {option.label}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
