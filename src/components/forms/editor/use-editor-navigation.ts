import { type RefObject, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';

import type { ScreenScrollView } from '@/components/ui/screen';
import { isPathInSection } from '@/lib/forms/form-progress';
import type { LocalizedSection, LocalizedTemplate } from '@/lib/forms/template';

/** No section can have this key: a section's key has no dash. */
export const PHOTOS_PAGE_KEY = 'photos-page';

const SCROLL_MARGIN = 16;

export interface EditorPage {
  key: string;
  title: string;
  /** Absent on the page of photos and markings. */
  section?: LocalizedSection;
}

export interface EditorNavigation {
  pages: EditorPage[];
  activeKey: string;
  /** These pages stay mounted, so that a GPS fix or a photo that they wait for still arrives. */
  visitedKeys: ReadonlySet<string>;
  expandedRowPath: string | null;
  scrollTarget: { path: string } | null;
  showPage(key: string): void;
  expandRow(rowPath: string | null): void;
  /** Opens the page and the row of a field, and scrolls to it. */
  showField(path: string): void;
  scrollToView(view: View): void;
}

export function useEditorNavigation(
  template: LocalizedTemplate,
  scrollViewRef: RefObject<ScreenScrollView | null>,
  contentRef: RefObject<View | null>,
): EditorNavigation {
  const { t } = useTranslation('forms');
  const [activeKey, setActiveKey] = useState(template.sections[0]?.key ?? PHOTOS_PAGE_KEY);
  const [visitedKeys, setVisitedKeys] = useState(() => new Set([activeKey]));
  const [expandedRowPath, setExpandedRowPath] = useState<string | null>(null);
  const [scrollTarget, setScrollTarget] = useState<{ path: string } | null>(null);

  function showPage(key: string) {
    Keyboard.dismiss();
    setActiveKey(key);
    setVisitedKeys((keys) => new Set(keys).add(key));
    setScrollTarget(null);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function showField(path: string) {
    const section = template.sections.find((candidate) => isPathInSection(path, candidate));
    if (!section) return;
    showPage(section.key);
    if (section.repeat) setExpandedRowPath(path.slice(0, path.lastIndexOf('.')));
    setScrollTarget({ path });
  }

  function expandRow(rowPath: string | null) {
    setExpandedRowPath(rowPath);
    setScrollTarget(rowPath === null ? null : { path: rowPath });
  }

  const scrollToView = useCallback(
    (view: View) => {
      // The page has its full height only after the next frame.
      requestAnimationFrame(() => {
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
        );
      });
    },
    [contentRef, scrollViewRef],
  );

  const pages = [
    ...template.sections.map((section) => ({ key: section.key, title: section.title, section })),
    { key: PHOTOS_PAGE_KEY, title: t('editor.photos') },
  ];
  return {
    pages,
    activeKey,
    visitedKeys,
    expandedRowPath,
    scrollTarget,
    showPage,
    expandRow,
    showField,
    scrollToView,
  };
}
