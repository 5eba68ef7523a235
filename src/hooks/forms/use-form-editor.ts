import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { WorkingCopy } from '@/db/repositories/forms';
import type { FormTemplate } from '@/lib/forms/template';
import { createFormEditor, type FormEditor } from '@/stores/forms/form-editor';
import { useServices } from '@/stores/use-services';

/** Opens `initialCopy` for editing. Leaving the screen or the app stores the last change at once. */
export function useFormEditor(template: FormTemplate, initialCopy: WorkingCopy): FormEditor {
  const services = useServices();
  const [editor] = useState(() => createFormEditor(services, template, initialCopy));
  useForm({ formControl: editor.formControl });

  useEffect(() => {
    const unsubscribe = services.adapters.lifecycle.subscribe(editor.flush);
    return () => {
      unsubscribe();
      editor.flush();
    };
  }, [services, editor]);

  return editor;
}
