import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';

import { MapText } from './map-text';

interface MapNoticeProps {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
}

const noticeClass =
  'min-h-12 max-w-full flex-row items-center gap-2 rounded-card bg-warning-soft px-3 py-2 shadow shadow-scrim/25';

/** A notice small enough to stay over the map. With an `action`, all of it is the button. */
export function MapNotice({ icon, message, action }: MapNoticeProps) {
  const content = (
    <>
      <Icon as={icon} size={18} color="warning" />
      <MapText variant="caption" color="warning" className="shrink font-medium">
        {action ? `${message} ` : message}
        {action ? (
          <MapText variant="caption" color="warning" className="font-bold underline">
            {action.label}
          </MapText>
        ) : null}
      </MapText>
    </>
  );
  return action ? (
    <Pressable aria-live="polite" onPress={() => action.onPress()} className={noticeClass}>
      {content}
    </Pressable>
  ) : (
    <View aria-live="polite" pointerEvents="none" className={noticeClass}>
      {content}
    </View>
  );
}
