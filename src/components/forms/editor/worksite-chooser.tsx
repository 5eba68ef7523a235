import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { fillUnanswered, readWorksiteAnswers } from '@/lib/forms/draft-values';
import { listTopLevelFields } from '@/lib/forms/template';
import type { Worksite } from '@/lib/worksites/types';

import { useEditorContext } from './editor-context';
import { WorksiteSheet } from './worksite-sheet';

/** Fills the worksite's ID, sector, position and address from a worksite that the phone knows. */
export function WorksiteChooser() {
  const { t } = useTranslation('forms');
  const { editor, template, worksites } = useEditorContext();
  const [isOpen, setIsOpen] = useState(false);
  if (worksites.length === 0) return null;

  function applyWorksite(worksite: Worksite) {
    const answers = readWorksiteAnswers(worksite);
    const fields = listTopLevelFields(template).filter(({ key }) => key in answers);
    editor.setAnswers(fillUnanswered(fields, answers));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={ListChecks}
        label={t('editor.chooseWorksite')}
        onPress={() => setIsOpen(true)}
      />
      <WorksiteSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('editor.chooseWorksite')}
        worksites={worksites}
        onSelect={applyWorksite}
      />
    </>
  );
}
