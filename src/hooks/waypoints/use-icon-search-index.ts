import { useEffect } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { advanceSearchIndex } from '@/lib/icons/search-index';

/** Builds the icon search index a step a frame, so that it is ready before the user types. */
export function useIconSearchIndex(): void {
  const language = useLanguage();
  useEffect(() => {
    let frameId = requestAnimationFrame(function runStep() {
      if (!advanceSearchIndex(language)) frameId = requestAnimationFrame(runStep);
    });
    return () => cancelAnimationFrame(frameId);
  }, [language]);
}
