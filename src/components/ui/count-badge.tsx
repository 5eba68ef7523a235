import { View } from 'react-native';

import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

/** A red count of errors, unread messages or unsent items. It renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View className="min-w-5 items-center justify-center rounded-full bg-danger-fill px-1.5 py-px">
      <Text
        variant="caption"
        color="onAccent"
        className="font-bold text-[12px] leading-[18px]"
        allowFontScaling={false}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
