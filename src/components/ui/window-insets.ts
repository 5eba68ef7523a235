import { createContext, use } from 'react';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Provided by a frame that consumes part of the safe area insets for the screens inside it. */
export const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** The insets of the whole window, for a sheet or a modal, which covers such a frame too. */
export function useWindowInsets(): EdgeInsets {
  const screenInsets = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? screenInsets;
}
