import Hash from 'lucide-react-native/icons/hash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { isAnswered } from '@/lib/forms/answer-checks';
import { suggestWorksiteId } from '@/services/forms/start-form';
import { useSettingsStore } from '@/stores/settings-store';
import { useServices } from '@/stores/use-services';

import { TeamIdPrompt } from '../team-id-prompt';
import { useEditorContext } from './editor-context';

/** Under a blank worksite ID: offers the next one, or asks for the Team ID and number range. */
export function WorksiteNumbering({ fieldKey }: { fieldKey: string }) {
  const { t } = useTranslation('forms');
  const services = useServices();
  const { editor } = useEditorContext();
  const range = useSettingsStore((state) => state.worksiteNumberRange);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const nextId = useMemo(() => range && suggestWorksiteId(services), [range, services]);

  function applySettings() {
    const { teamIdLabel } = services.settings.store.getState();
    if (!isAnswered(editor.getValues().teamIdLabel)) editor.setAnswers({ teamIdLabel });
    editor.setAnswers({ [fieldKey]: suggestWorksiteId(services) });
  }

  if (nextId) {
    const onPress = () => editor.setAnswers({ [fieldKey]: nextId });
    return (
      <Notice
        tone="info"
        icon={Hash}
        message={t('numbering.next')}
        action={{ label: t('numbering.use', { worksiteId: nextId }), onPress }}
      />
    );
  }
  return (
    <>
      <Notice
        tone="info"
        icon={Hash}
        message={t(range ? 'numbering.usedUp' : 'numbering.offer')}
        action={{ label: t('numbering.set'), onPress: () => setIsPromptOpen(true) }}
      />
      <TeamIdPrompt
        asksForRange
        isOpen={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
        onSaved={applySettings}
      />
    </>
  );
}
