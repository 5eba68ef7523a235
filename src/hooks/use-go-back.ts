import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves the screen, for Home when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();

  return useCallback(() => {
    // A second tap, or a late response, would otherwise close the screen that is now in front.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router, navigation]);
}
