import { Redirect } from 'expo-router';
import { useState } from 'react';

import { readWorksites } from '@/hooks/use-worksites';
import type { FormTemplate } from '@/lib/forms/template';
import { getTemplate } from '@/lib/forms/template-registry';
import { findWorksiteByKey } from '@/lib/worksites/find-worksite';
import type { CoreServices } from '@/services/core-services';
import { startForm } from '@/services/forms/start-form';
import { useServices } from '@/stores/use-services';

import { FormEditorScreen, type FormEditorScreenProps } from './form-editor-screen';

interface NewFormEditorProps {
  template: FormTemplate;
  /** The worksite whose ID, position and address the form starts with. */
  worksiteKey: string | undefined;
}

export function NewFormEditor({ template, worksiteKey }: NewFormEditorProps) {
  const services = useServices();
  const [editorProps] = useState(() => {
    const worksites = readWorksites(services.repositories);
    const worksite = worksiteKey ? findWorksiteByKey(worksites, worksiteKey) : undefined;
    return { template, worksites, initialCopy: startForm(services, template, worksite) };
  });
  return <FormEditorScreen {...editorProps} />;
}

function readStoredForm(
  { repositories }: CoreServices,
  formId: string,
): FormEditorScreenProps | null {
  const form = repositories.forms.get(formId);
  const template = form?.isLocal && getTemplate(form.templateId, form.templateVersion);
  if (!form || !template) return null;

  const { id, templateId, templateVersion } = form;
  const { values, photos } = form.correction ?? form;
  const initialCopy = { id, templateId, templateVersion, values, photos };
  return { template, initialCopy, worksites: readWorksites(repositories) };
}

/** A form that cannot be edited here opens for reading, which says why. */
export function StoredFormEditor({ formId }: { formId: string }) {
  const services = useServices();
  const [editorProps] = useState(() => readStoredForm(services, formId));
  return editorProps ? (
    <FormEditorScreen {...editorProps} />
  ) : (
    <Redirect href={{ pathname: '/forms/[id]', params: { id: formId } }} />
  );
}
