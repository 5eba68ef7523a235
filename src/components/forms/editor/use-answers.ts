import { useWatch } from 'react-hook-form';

import type { FormValues } from '@/lib/forms/template';

import { useEditorContext } from './editor-context';

/** Returns the answers with these keys, and renders again when one of them changes. */
export function useAnswers(keys: readonly string[]): FormValues {
  const { control } = useEditorContext().editor.formControl;
  const answers = useWatch({ control, name: keys, exact: true });
  return Object.fromEntries(keys.map((key, index) => [key, answers[index]]));
}
