import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/stores/use-services';

/** Gives Android's back button to `onPress` while the component is mounted. */
export function useBackButton(onPress: () => void): void {
  const { system } = useServices().adapters;
  const handlePress = useEffectEvent(onPress);
  useEffect(() => system.interceptBackButton(() => handlePress()), [system]);
}
