import { createFormControl } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoReference } from '@/api/generated/schema';
import type { WorkingCopy } from '@/db/repositories/forms';
import { deriveDependentAnswers } from '@/lib/forms/dependent-answers';
import { toDraftValues, toEditorValues } from '@/lib/forms/draft-values';
import { assessProgress, type FormProgress } from '@/lib/forms/form-progress';
import type { FormContent, FormTemplate, FormValues } from '@/lib/forms/template';
import { prepareUploadValues } from '@/lib/forms/upload-values';
import { type FieldError, validateFormValues } from '@/lib/forms/validate-form-values';
import type { CoreServices } from '@/services/core-services';
import { createAutosave } from '@/services/forms/autosave';
import { rememberAuthorAnswers } from '@/services/forms/start-form';

export interface FormEditorState {
  progress: FormProgress;
  photos: PhotoReference[];
  /** A `new` form is stored at its first change, so that a mistaken tap leaves no draft behind. */
  saveState: 'new' | 'saved' | 'failed';
}

/**
 * One form while it is open. react-hook-form holds the answers. Errors and visibility depend on
 * several answers, so they are derived into `store`, where each field selects only its own.
 */
export interface FormEditor {
  formId: string;
  formControl: ReturnType<typeof createFormControl<FormValues>>['formControl'];
  store: StoreApi<FormEditorState>;
  getValues(): FormValues;
  /** The other forms of this template, drafts included, as they were when first needed. */
  listOtherForms(): readonly FormContent[];
  setAnswers(answers: FormValues): void;
  setPhotos(photos: PhotoReference[]): void;
  /** Stores the draft or correction now. Returns false if the write failed. */
  save(): boolean;
  /** Stores a change that is still waiting for the autosave. */
  flush(): void;
  /** Returns every error, and from now on shows missing answers too. */
  revealErrors(): FieldError[];
  /** Finishes a valid form, and queues it if it corrects an upload. Throws if the write fails. */
  complete(): void;
  /** Stops saving, before the draft or correction is deleted. */
  abandon(): void;
}

export function createFormEditor(
  services: CoreServices,
  template: FormTemplate,
  initialCopy: WorkingCopy,
): FormEditor {
  const { forms } = services.repositories;
  const formId = initialCopy.id;
  const { formControl } = createFormControl<FormValues>({
    defaultValues: toEditorValues(template, initialCopy.values),
  });
  const autosave = createAutosave(save);
  let values = toDraftValues(template, initialCopy.values);
  let otherForms: FormContent[] | undefined;
  let showsRequiredErrors = false;
  let phase: 'open' | 'completed' | 'abandoned' = 'open';

  const store = createStore<FormEditorState>(() => ({
    progress: assessProgress(template, values, showsRequiredErrors),
    photos: initialCopy.photos,
    saveState: forms.get(formId) ? 'saved' : 'new',
  }));

  function listOtherForms() {
    otherForms ??= forms.listByTemplate(template.id).filter(({ id }) => id !== formId);
    return otherForms;
  }

  function updateProgress() {
    store.setState({ progress: assessProgress(template, values, showsRequiredErrors) });
  }

  function setAnswers(answers: FormValues) {
    for (const [key, value] of Object.entries(answers)) formControl.setValue(key, value ?? null);
  }

  function handleValuesChange() {
    if (phase !== 'open') return;
    const previousValues = values;
    values = toDraftValues(template, formControl.getValues());
    // react-hook-form also notifies when a field mounts.
    if (JSON.stringify(values) === JSON.stringify(previousValues)) return;
    setAnswers(deriveDependentAnswers(template, { previousValues, values, listOtherForms }));
    updateProgress();
    autosave.schedule();
  }

  function writeCompletedForm() {
    const { photos } = store.getState();
    forms.complete({ ...initialCopy, values: prepareUploadValues(template, values), photos });
  }

  function writeForm() {
    const { photos } = store.getState();
    if (phase === 'open') forms.saveWorkingCopy({ ...initialCopy, values, photos });
    // A photo that was still being compressed at completion arrives afterwards.
    if (phase === 'completed' && forms.get(formId)) writeCompletedForm();
  }

  function save() {
    autosave.cancel();
    try {
      writeForm();
    } catch {
      store.setState({ saveState: 'failed' });
      return false;
    }
    store.setState({ saveState: 'saved' });
    return true;
  }

  formControl.subscribe({ formState: { values: true }, callback: handleValuesChange });

  return {
    formId,
    formControl,
    store,
    getValues: () => values,
    listOtherForms,
    setAnswers,
    setPhotos(photos) {
      store.setState({ photos });
      save();
    },
    save,
    flush: autosave.flush,
    revealErrors() {
      showsRequiredErrors = true;
      updateProgress();
      return validateFormValues(template, values);
    },
    complete() {
      const [firstError] = validateFormValues(template, values);
      if (firstError) throw new Error(`${firstError.path} has the error ${firstError.code}`);
      const isFirstCompletion = (forms.get(formId)?.state ?? 'draft') === 'draft';
      if (isFirstCompletion) rememberAuthorAnswers(services, values);
      writeCompletedForm();
      autosave.cancel();
      phase = 'completed';
      store.setState({ saveState: 'saved' });
    },
    abandon() {
      autosave.cancel();
      phase = 'abandoned';
      store.setState({ saveState: 'saved' });
    },
  };
}
