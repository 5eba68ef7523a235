import type { FieldProps } from '@/components/ui/field';
import type { LocalizedField } from '@/lib/forms/template';

/** The props of every control. A control knows nothing about the form that it is in. */
export interface ControlProps {
  field: LocalizedField;
  /** The label, paper form code, help text and error, ready for `Field`. */
  fieldProps: FieldProps;
  value: unknown;
  /** Undefined clears the answer. */
  onChange: (value: unknown) => void;
}
