import Check from 'lucide-react-native/icons/check';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { CountBadge } from '@/components/ui/count-badge';

import { useEditorState } from './editor-context';
import { type EditorPage, PHOTOS_PAGE_KEY } from './use-editor-navigation';

/** Keeps the previous chip in view. */
const LEADING_MARGIN = 150;

interface SectionChipProps {
  page: EditorPage;
  isSelected: boolean;
  onPress: () => void;
}

function SectionChip({ page: { key, title }, isSelected, onPress }: SectionChipProps) {
  const { t } = useTranslation('forms');
  const errorCount = useEditorState(({ progress }) => progress.sections.get(key)?.errorCount ?? 0);
  const isChecked = useEditorState(({ progress, photos }) =>
    key === PHOTOS_PAGE_KEY ? photos.length > 0 : Boolean(progress.sections.get(key)?.isChecked),
  );

  function getAccessibilityLabel() {
    if (errorCount > 0) return t('editor.sectionErrors', { title, count: errorCount });
    return isChecked ? t('editor.sectionChecked', { title }) : title;
  }

  return (
    <Chip
      role="tab"
      label={title}
      accessibilityLabel={getAccessibilityLabel()}
      icon={isChecked ? Check : undefined}
      color={isChecked ? 'success' : 'foreground'}
      trailing={<CountBadge count={errorCount} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

interface SectionChipsProps {
  pages: EditorPage[];
  activeKey: string;
  onSelect: (key: string) => void;
}

export function SectionChips({ pages, activeKey, onSelect }: SectionChipsProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const activeChipRef = useRef<View>(null);

  const scrollToActiveChip = useCallback(() => {
    if (!rowRef.current) return;
    activeChipRef.current?.measureLayout(rowRef.current, (x) =>
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x - LEADING_MARGIN) }),
    );
  }, []);

  useEffect(scrollToActiveChip, [scrollToActiveChip, activeKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      // A check mark or an error count widens a chip.
      onContentSizeChange={scrollToActiveChip}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={rowRef} role="tablist" className="flex-row gap-2 px-4 pb-2.5">
        {pages.map((page) => (
          <View
            key={page.key}
            ref={page.key === activeKey ? activeChipRef : null}
            collapsable={false}
          >
            <SectionChip
              page={page}
              isSelected={page.key === activeKey}
              onPress={() => onSelect(page.key)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
