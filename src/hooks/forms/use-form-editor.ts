import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { WorkingCopy } from '@/db/repositories/forms';
import type { FormRecord } from '@/db/schema/forms';
import type { FormTemplate } from '@/lib/forms/template';
import { createFormEditor, type FormEditor } from '@/stores/forms/form-editor';
import { useServices } from '@/stores/use-services';

function serializeContent(form: FormRecord | null): string {
  return JSON.stringify(
    form && [form.state === 'draft', form.values, form.photos, form.correction],
  );
}

/**
 * A marking links back to its form, so the form can be edited or deleted on a screen above this
 * one. The editor then gives way, since its next save would restore the older answers.
 */
function useStaleEditorRedirect(editor: FormEditor) {
  const router = useRouter();
  const { forms } = useServices().repositories;
  const contentAtBlurRef = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      const id = editor.formId;
      const form = forms.get(id);
      if (contentAtBlurRef.current && contentAtBlurRef.current !== serializeContent(form)) {
        editor.abandon();
        const pathname = form?.state === 'draft' ? '/forms/[id]/edit' : '/forms/[id]';
        router.replace({ pathname, params: { id } });
      }
      return () => {
        editor.flush();
        contentAtBlurRef.current = serializeContent(forms.get(id));
      };
    }, [editor, forms, router]),
  );
}

/** Opens `initialCopy` for editing. Leaving the screen or the app stores the last change at once. */
export function useFormEditor(template: FormTemplate, initialCopy: WorkingCopy): FormEditor {
  const services = useServices();
  const [editor] = useState(() => createFormEditor(services, template, initialCopy));
  useForm({ formControl: editor.formControl });
  useStaleEditorRedirect(editor);

  useEffect(() => {
    const unsubscribe = services.adapters.lifecycle.subscribe(editor.flush);
    return () => {
      unsubscribe();
      editor.flush();
    };
  }, [services, editor]);

  return editor;
}
