import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  isRequired,
  annotation,
  helpText,
  error,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field {...{ label, isRequired, annotation, helpText, error }}>
      <Input aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
