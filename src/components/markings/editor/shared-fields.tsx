import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field, type FieldProps } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { Stepper } from '@/components/ui/stepper';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useLanguage } from '@/hooks/use-language';
import { hasHazardWord, hazardWords, toggleHazardWord } from '@/lib/markings/hazard-words';
import { arrowDirections, markingLimits } from '@/lib/markings/types';
import { getTriageOptionLabel } from '@/lib/worksites/describe-worksite';

import type { EntryFieldsProps } from './field-props';
import { SymbolChoices } from './symbol-choices';

const commonHazardTypes = ['gas', 'electricity', 'water', 'fire', 'chemical', 'asbestos'] as const;
const arrowIcons = { up: ArrowUp, down: ArrowDown, left: ArrowLeft, right: ArrowRight };
/** Text may run past its limit and show an error, so that a paste is never cut without notice. */
const OVERFLOW_FACTOR = 3;

function formatLength(text: string, limit: number): string | undefined {
  const { length } = text.trim();
  return length >= limit * 0.75 ? `${length}/${limit}` : undefined;
}

interface PaintedTextFieldProps extends TextFieldProps {
  value: string;
  limit: number;
}

export function PaintedTextField({ limit, ...props }: PaintedTextFieldProps) {
  return (
    <TextField
      annotation={formatLength(props.value, limit)}
      maxLength={limit * OVERFLOW_FACTOR}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

interface CountFieldProps extends FieldProps {
  text: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function CountField({ text, onChangeText, placeholder, ...fieldProps }: CountFieldProps) {
  return (
    <Field {...fieldProps}>
      <Stepper
        label={fieldProps.label}
        text={text}
        onChangeText={onChangeText}
        placeholder={placeholder}
        max={markingLimits.count}
        isInvalid={Boolean(fieldProps.error)}
      />
    </Field>
  );
}

export function HazardsField({ entry, site, updateEntry, getError }: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  const language = useLanguage();
  const { hazards } = entry;
  const notes = site.worksites.flatMap((worksite) => worksite.hazards.notes).join(' · ');
  return (
    <Field
      label={t('fields.hazards')}
      annotation={formatLength(hazards, markingLimits.hazards)}
      helpText={notes ? t('fields.hazardNotes', { notes }) : undefined}
      error={getError('hazards')}
    >
      <View className="flex-row flex-wrap gap-2">
        {commonHazardTypes.map((type) => (
          <Chip
            key={type}
            label={getTriageOptionLabel('hazards', type, language)}
            isSelected={hasHazardWord(hazards, hazardWords[type])}
            onPress={() => updateEntry({ hazards: toggleHazardWord(hazards, hazardWords[type]) })}
          />
        ))}
      </View>
      <Input
        aria-label={t('fields.hazards')}
        placeholder={t('fields.hazardsPlaceholder')}
        value={hazards}
        onChangeText={(text) => updateEntry({ hazards: text })}
        isInvalid={Boolean(getError('hazards'))}
        maxLength={markingLimits.hazards * OVERFLOW_FACTOR}
        autoCapitalize="characters"
      />
    </Field>
  );
}

export function ArrowField({ entry, updateEntry, label }: EntryFieldsProps & { label: string }) {
  const { t } = useTranslation('markings');
  return (
    <SymbolChoices
      label={label}
      options={arrowDirections.map((value) => ({
        value,
        label: t(`arrows.${value}`),
        icon: arrowIcons[value],
      }))}
      value={entry.arrow}
      onChange={(arrow) => updateEntry({ arrow })}
    />
  );
}

export function WorksiteIdField({ entry, updateEntry, getError }: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  const isPainted = entry.kind === 'worksite';
  return (
    <PaintedTextField
      label={t('fields.worksiteId')}
      isRequired={isPainted}
      helpText={isPainted ? undefined : t('fields.worksiteIdHelp')}
      limit={markingLimits.worksiteId}
      value={entry.worksiteId}
      onChangeText={(worksiteId) => updateEntry({ worksiteId })}
      error={getError('worksiteId')}
    />
  );
}
