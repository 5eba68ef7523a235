import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import type { FormFilter } from '@/db/repositories/forms';
import { useLanguage } from '@/hooks/use-language';
import { listLatestTemplates } from '@/lib/forms/template-registry';

import { getTemplateIcon } from '../form-icon';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filter: FormFilter;
  onChange: (changes: FormFilter) => void;
}

export function FilterSheet({ filter, onChange, ...sheetProps }: FilterSheetProps) {
  const { t } = useTranslation(['forms', 'common']);
  const language = useLanguage();
  const options = [
    { templateId: undefined, label: t('filter.allTypes') },
    ...listLatestTemplates().map(({ id, name }) => ({ templateId: id, label: name[language] })),
  ];
  return (
    <Sheet title={t('filter.title')} {...sheetProps}>
      <Field label={t('filter.type')}>
        <View role="radiogroup" aria-label={t('filter.type')} className="flex-row flex-wrap gap-2">
          {options.map(({ templateId, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              icon={templateId ? getTemplateIcon(templateId) : undefined}
              isSelected={templateId === filter.templateId}
              onPress={() => onChange({ templateId })}
            />
          ))}
        </View>
      </Field>
      <SwitchRow
        label={t('filter.onlyMine')}
        value={Boolean(filter.isOwnOnly)}
        onChange={(isOwnOnly) => onChange({ isOwnOnly })}
      />
      <Button label={t('common:done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
