import type { ComponentType } from 'react';

import { PositionField } from '@/components/position/position-field';
import { TextField } from '@/components/ui/text-field';
import { isInstant, isPosition } from '@/lib/forms/answer-checks';
import type { FieldType } from '@/lib/forms/template';

import { DateTimeField } from '../date-time-field';
import { BooleanControl, MultiselectControl, SelectControl } from './choice-controls';
import type { ControlProps } from './control-props';
import { DurationControl, NumberControl } from './number-controls';

/** Identifiers are written in capitals, and a spelling checker would change them. */
const identifierKeyPattern = /^(worksiteId|sector|\w*[tT]eamIdLabel)$/;
/** Text past the limit is kept and marked as an error, up to this multiple of the limit. */
const OVERFLOW_FACTOR = 2;

function TextControl({ field, fieldProps, value, onChange }: ControlProps) {
  const isIdentifier = identifierKeyPattern.test(field.key);
  return (
    <TextField
      {...fieldProps}
      value={typeof value === 'string' ? value : ''}
      onChangeText={onChange}
      multiline={field.isMultiline}
      maxLength={field.maxLength && field.maxLength * OVERFLOW_FACTOR}
      autoCapitalize={isIdentifier ? 'characters' : 'sentences'}
      // A keyboard learns the words that it corrects, victims' names included.
      autoCorrect={!isIdentifier && !field.sensitive}
      autoComplete="off"
    />
  );
}

function DateTimeControl({ fieldProps, value, onChange }: ControlProps) {
  const instant = isInstant(value) ? value : undefined;
  return <DateTimeField {...fieldProps} value={instant} onChange={onChange} />;
}

function PositionControl({ fieldProps, value, onChange }: ControlProps) {
  const position = isPosition(value) ? value : undefined;
  return <PositionField {...fieldProps} value={position} onChange={onChange} />;
}

const controlsByType: Record<FieldType, ComponentType<ControlProps>> = {
  text: TextControl,
  number: NumberControl,
  select: SelectControl,
  multiselect: MultiselectControl,
  datetime: DateTimeControl,
  position: PositionControl,
  boolean: BooleanControl,
};

export function FieldControl(props: ControlProps) {
  const { type, behavior } = props.field;
  const Control = behavior === 'duration' ? DurationControl : controlsByType[type];
  return <Control {...props} />;
}
