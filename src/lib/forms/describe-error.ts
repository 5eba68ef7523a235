import type { Language } from '@/translations/languages';

import { type FieldErrorCode, MAX_ANSWER_LENGTH } from './answer-checks';
import { formatAnswer } from './format-answer';
import type { LocalizedField } from './template';
import { getFormsTranslator } from './translate';

/** Returns the message for an error of `field`, worded as what to do about it. */
export function describeFieldError(
  field: LocalizedField,
  code: FieldErrorCode,
  language: Language,
): string {
  const t = getFormsTranslator(language);
  switch (code) {
    case 'required': {
      const message = field.requiredHint ?? t(`errors.required.${field.type}`);
      // An error takes the help text's position, and that of a text field holds its example.
      return field.type === 'text' && field.helpText ? `${message} ${field.helpText}` : message;
    }
    case 'invalidType':
    case 'notInteger':
      if (field.type !== 'number') return t('errors.answerAgain');
      return t(field.isInteger ? 'errors.wholeNumber' : 'errors.decimalNumber');
    case 'belowMin':
      return t('errors.belowMin', { min: formatAnswer(field, field.min, language) });
    case 'aboveMax':
      return t('errors.aboveMax', { max: formatAnswer(field, field.max, language) });
    case 'tooLong':
      return t('errors.tooLong', { maxLength: field.maxLength ?? MAX_ANSWER_LENGTH });
    case 'unknownOption':
    case 'invalidDatetime':
      return t('errors.answerAgain');
    default:
      return t(`errors.${code}`);
  }
}
