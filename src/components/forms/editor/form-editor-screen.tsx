import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { Screen, type ScreenScrollView } from '@/components/ui/screen';
import type { WorkingCopy } from '@/db/repositories/forms';
import { useFormEditor } from '@/hooks/forms/use-form-editor';
import { useLanguage } from '@/hooks/use-language';
import type { FormTemplate } from '@/lib/forms/template';
import { localizeTemplate } from '@/lib/forms/template-registry';
import type { Worksite } from '@/lib/worksites/types';
import { useServices } from '@/stores/use-services';

import { EditorContext } from './editor-context';
import { EditorFooter } from './editor-footer';
import { EditorHeader } from './editor-header';
import { getEditorMode } from './editor-mode';
import { EditorPages } from './editor-pages';
import { SaveFailureNotice } from './save-failure-notice';
import { SectionChips } from './section-chips';
import { PHOTOS_PAGE_KEY, useEditorNavigation } from './use-editor-navigation';

export interface FormEditorScreenProps {
  template: FormTemplate;
  initialCopy: WorkingCopy;
  worksites: readonly Worksite[];
}

/** Edits one form, a section at a time. It reads its props once, when it mounts. */
export function FormEditorScreen({
  template: source,
  initialCopy,
  worksites,
}: FormEditorScreenProps) {
  const language = useLanguage();
  const { forms } = useServices().repositories;
  const editor = useFormEditor(source, initialCopy);
  const [mode] = useState(() => getEditorMode(forms.get(initialCopy.id)));
  const template = useMemo(() => localizeTemplate(source, language), [source, language]);
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const contentRef = useRef<View>(null);
  const navigation = useEditorNavigation(template, scrollViewRef, contentRef);
  const { scrollTarget, scrollToView } = navigation;

  const context = useMemo(
    () => ({ editor, template, worksites, scrollTarget, scrollToView }),
    [editor, template, worksites, scrollTarget, scrollToView],
  );

  function selectPage(key: string) {
    // A marking is made on another screen, which reads the stored form.
    if (key === PHOTOS_PAGE_KEY) editor.save();
    navigation.showPage(key);
  }

  return (
    <EditorContext value={context}>
      <Screen
        scrollViewRef={scrollViewRef}
        header={
          <EditorHeader mode={mode}>
            <SectionChips
              pages={navigation.pages}
              activeKey={navigation.activeKey}
              onSelect={selectPage}
            />
          </EditorHeader>
        }
        footer={
          <>
            <SaveFailureNotice />
            <EditorFooter mode={mode} onShowField={navigation.showField} />
          </>
        }
      >
        <View ref={contentRef} collapsable={false} className="gap-3">
          <EditorPages navigation={navigation} onSelectPage={selectPage} />
        </View>
      </Screen>
    </EditorContext>
  );
}
