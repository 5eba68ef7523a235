import { View } from 'react-native';

import { Pressable } from './pressable';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of a screen. Labels that do not fit wrap, so that none is hidden. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();

  function renderOption(option: (typeof options)[number]) {
    const isSelected = option.value === value;
    return (
      <Pressable
        key={option.value}
        role="tab"
        aria-selected={isSelected}
        onPress={() => onChange(option.value)}
        className="min-h-12 max-w-full grow p-[3px]"
      >
        <View
          className={`grow items-center justify-center rounded-[9px] border px-1 py-0.5 ${isSelected ? 'border-outline/50 bg-surface' : 'border-transparent bg-transparent'}`}
        >
          <Text
            variant="label"
            color={isSelected ? 'foreground' : 'muted'}
            className={isLargeText ? 'text-caption' : 'text-[0.875rem]'}
          >
            {option.label}
          </Text>
        </View>
      </Pressable>
    );
  }

  // Four options wrap as two pairs, not as three and one.
  const groups = options.length === 4 ? [options.slice(0, 2), options.slice(2)] : [options];
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-card bg-border">
      {groups.map((group, index) => (
        <View key={index} className="max-w-full grow flex-row flex-wrap">
          {group.map(renderOption)}
        </View>
      ))}
    </View>
  );
}
