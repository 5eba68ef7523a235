import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BaseMapNotice } from './base-map-notice';
import { BaseMapToggle } from './base-map-toggle';
import { LocateButton } from './locate-button';

interface MapControlsProps {
  /** Shown under the base map's own notice. */
  notice?: ReactNode;
  /** `MapButton`s, stacked above the locate button. */
  children?: ReactNode;
}

/** The controls along the top of a `MapCanvas`. */
export function MapControls({ notice, children }: MapControlsProps) {
  return (
    <View pointerEvents="box-none" className="flex-row items-start gap-2.5 p-4">
      <View pointerEvents="box-none" className="flex-1 items-start gap-2.5">
        <BaseMapToggle />
        <BaseMapNotice />
        {notice}
      </View>
      <View pointerEvents="box-none" className="gap-2.5">
        {children}
        <LocateButton />
      </View>
    </View>
  );
}
