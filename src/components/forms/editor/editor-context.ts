import { createContext, use } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import type { LocalizedTemplate } from '@/lib/forms/template';
import type { Worksite } from '@/lib/worksites/types';
import type { FormEditor, FormEditorState } from '@/stores/forms/form-editor';

export interface EditorContextValue {
  editor: FormEditor;
  template: LocalizedTemplate;
  /** As they were when the editor opened. Each autosave would otherwise rebuild them. */
  worksites: readonly Worksite[];
  /** The field to bring into view. Each request is a new object, also for the same path. */
  scrollTarget: { path: string } | null;
  scrollToView: (view: View) => void;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const context = use(EditorContext);
  if (!context) throw new Error('useEditorContext was called outside EditorContext');
  return context;
}

/** Renders again only when the selected value changes. */
export function useEditorState<Value>(selector: (state: FormEditorState) => Value): Value {
  return useStore(useEditorContext().editor.store, selector);
}
