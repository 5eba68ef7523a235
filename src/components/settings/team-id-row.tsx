import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamIdPrompt } from '@/components/forms/team-id-prompt';
import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/text';
import { useSettingsStore } from '@/stores/settings-store';

export function TeamIdRow() {
  const { t } = useTranslation('settings');
  const teamIdLabel = useSettingsStore((settings) => settings.teamIdLabel);
  const numberRange = useSettingsStore((settings) => settings.worksiteNumberRange);
  const [isOpen, setIsOpen] = useState(false);
  const summary = joinDetails(
    teamIdLabel,
    numberRange && `${numberRange.first}–${numberRange.last}`,
  );
  return (
    <>
      <ListRow
        icon={Hash}
        label={t('teamId')}
        description={summary || t('notSet')}
        onPress={() => setIsOpen(true)}
      />
      <TeamIdPrompt asksForRange isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
