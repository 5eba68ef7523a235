import { useWindowDimensions } from 'react-native';

import { useServices } from '@/stores/use-services';

/** The user's text size, where 1 is the default, for a layout that must change with it. */
export function useTextScale(): number {
  // A change of text size arrives as a change of the window's dimensions.
  useWindowDimensions();
  return useServices().adapters.system.getTextScale();
}
