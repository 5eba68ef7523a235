import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';

import { Icon } from './icon';
import { Pressable } from './pressable';

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const FAB_CLEARANCE = 96;

interface FabProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

export function Fab({ label, onPress, icon = Plus }: FabProps) {
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 end-4 size-15 items-center justify-center rounded-full bg-accent shadow-lg shadow-scrim/30"
    >
      <Icon as={icon} size={28} color="onAccent" />
    </Pressable>
  );
}
