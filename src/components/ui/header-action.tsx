import type { LucideIcon } from 'lucide-react-native';

import { Button } from './button';
import { IconButton } from './icon-button';
import { useIsLargeText } from './use-is-large-text';

interface HeaderActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A labelled button of a `ScreenHeader`. At large text it shows only its icon, to fit the title. */
export function HeaderAction(props: HeaderActionProps) {
  return useIsLargeText() ? (
    <IconButton color="accentText" {...props} />
  ) : (
    <Button variant="link" {...props} />
  );
}
