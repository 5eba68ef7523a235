import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useEditorContext } from './editor-context';

/** Wraps the field or row at `path`, and scrolls to it when it becomes the scroll target. */
export function ScrollAnchor({ path, children }: { path: string; children: ReactNode }) {
  const { scrollTarget, scrollToView } = useEditorContext();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (scrollTarget?.path === path && viewRef.current) scrollToView(viewRef.current);
  }, [scrollTarget, path, scrollToView]);

  return (
    <View ref={viewRef} testID={`field-${path}`} collapsable={false} className="gap-2">
      {children}
    </View>
  );
}
