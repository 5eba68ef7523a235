import { memo } from 'react';

import { DrawingView } from '@/components/ui/drawing-view';
import { getIcon } from '@/lib/icons/catalog';

interface WaypointIconProps {
  iconId: string;
  size?: number;
  /** Needed only where no text beside the icon names it. */
  accessibilityLabel?: string;
}

export const WaypointIcon = memo(function WaypointIcon({
  iconId,
  size = 44,
  accessibilityLabel,
}: WaypointIconProps) {
  return (
    <DrawingView
      drawing={getIcon(iconId).drawing}
      width={size}
      accessibilityLabel={accessibilityLabel}
      testID={`icon-${iconId}`}
    />
  );
});
