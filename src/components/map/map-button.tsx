import type { ComponentProps } from 'react';

import { IconButton } from '@/components/ui/icon-button';

/** The look of every control that floats over a map. */
export const floatingClass =
  'rounded-card border border-outline/40 bg-surface shadow shadow-scrim/25';

export function MapButton(props: Omit<ComponentProps<typeof IconButton>, 'className'>) {
  return <IconButton className={floatingClass} {...props} />;
}
