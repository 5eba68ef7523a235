import { useTranslation } from 'react-i18next';

import { ChoiceButtons } from '@/components/forms/controls/choice-buttons';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { isClearanceRefused } from '@/lib/markings/marking-site';

import type { EntryFieldsProps } from './field-props';

export function ClearanceFields({ entry, site, updateEntry, getError }: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  if (isClearanceRefused(site)) {
    return (
      <Notice
        tone="danger"
        title={t('clearance.refusedTitle')}
        message={t('errors.clearanceRefused')}
      />
    );
  }

  const error = getError('letter');
  return (
    <>
      <Notice tone="warning" message={t('clearance.conditions')} />
      <Field label={t('fields.letter')} isRequired error={error}>
        <ChoiceButtons
          label={t('fields.letter')}
          options={[
            { value: 'C', label: t('clearance.letterC') },
            { value: 'D', label: t('clearance.letterD') },
          ]}
          value={entry.letter}
          onChange={(letter) => updateEntry({ letter: letter ?? null })}
          isClearable={false}
          isInvalid={Boolean(error)}
        />
      </Field>
    </>
  );
}
