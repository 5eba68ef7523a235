import { useLocalSearchParams, useRouter } from 'expo-router';

import { NewFormEditor } from '@/components/forms/editor/open-editors';
import { TemplateChooser } from '@/components/forms/template-chooser';
import { getLatestTemplate } from '@/lib/forms/template-registry';

export default function NewFormRoute() {
  const router = useRouter();
  const { templateId, worksiteKey } = useLocalSearchParams<{
    templateId?: string;
    worksiteKey?: string;
  }>();
  const template = templateId ? getLatestTemplate(templateId) : undefined;

  return template ? (
    <NewFormEditor key={template.id} template={template} worksiteKey={worksiteKey} />
  ) : (
    <TemplateChooser onSelect={(id) => router.setParams({ templateId: id })} />
  );
}
