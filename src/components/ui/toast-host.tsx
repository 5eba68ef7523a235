import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '@/stores/toast-store';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const toastStyles = {
  success: { icon: CircleCheck, className: 'bg-success-fill' },
  error: { icon: CircleAlert, className: 'bg-danger-fill' },
  info: { icon: Info, className: 'bg-slate-fill' },
};

/** Shows the toast over the title bar, clear of content and keyboard. Touches pass through it. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { icon, className } = toastStyles[toast.tone];
  const { action } = toast;

  return (
    <View
      role="alert"
      pointerEvents="box-none"
      className={`absolute inset-x-2 min-h-13 flex-row items-center gap-2.5 rounded-card px-3.5 shadow-lg shadow-scrim/30 ${className}`}
      style={{ top: insets.top + 4 }}
    >
      <View pointerEvents="none" className="flex-1 flex-row items-center gap-2.5">
        <Icon as={icon} size={20} color="onAccent" />
        <Text color="onAccent" className="flex-1 py-3 font-medium text-label">
          {toast.message}
        </Text>
      </View>
      {action ? (
        <Pressable
          className="min-h-12 justify-center px-2"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text variant="strong" color="onAccent" className="underline">
            {action.label}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}
