import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/forms/date-time-field';
import { markingLimits } from '@/lib/markings/types';

import type { EntryFieldsProps } from './field-props';
import { PaintedTextField } from './shared-fields';

interface TimeFieldProps extends EntryFieldsProps {
  name: 'timeIn' | 'timeOut' | 'clearedAt';
}

function TimeField({ name, entry, updateEntry, getError }: TimeFieldProps) {
  const { t } = useTranslation('markings');
  return (
    <DateTimeField
      label={t(`fields.${name}`)}
      isRequired
      value={entry[name]}
      onChange={(time = entry[name]) => updateEntry({ [name]: time })}
      error={getError(name)}
    />
  );
}

/** The Team ID and times of a search or clearance marking. */
export function TeamFields(props: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  const { entry, updateEntry, getError } = props;
  const isSearch = entry.kind === 'search';
  return (
    <>
      <PaintedTextField
        label={t('fields.teamId')}
        isRequired
        limit={markingLimits.teamIdLabel}
        value={entry.teamIdLabel}
        onChangeText={(teamIdLabel) => updateEntry({ teamIdLabel })}
        error={getError('teamIdLabel')}
      />
      <TimeField {...props} name={isSearch ? 'timeIn' : 'clearedAt'} />
      {isSearch && entry.hasExited ? <TimeField {...props} name="timeOut" /> : null}
    </>
  );
}
