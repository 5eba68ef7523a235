import { clsx } from 'clsx';
import { ChevronDown, CircleAlert } from 'lucide-react';
import { type ComponentProps, type ReactNode, useId } from 'react';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface ControlAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldFrameProps extends FieldProps {
  children: (attributes: ControlAttributes) => ReactNode;
}

function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={id} className="font-semibold">
        {label}
      </label>
      {children({
        id,
        'aria-invalid': error !== undefined,
        'aria-describedby': (error ?? hint) ? messageId : undefined,
      })}
      {error ? (
        <p id={messageId} role="alert" className="flex gap-1.5 text-caption text-danger">
          <CircleAlert size={16} className="mt-px shrink-0" />
          {error}
        </p>
      ) : null}
      {hint && !error ? (
        <p id={messageId} className="text-caption text-muted">
          {hint}
        </p>
      ) : null}
    </div>
  );
}

export type TextFieldProps = FieldProps & ComponentProps<'input'>;

export function TextField({ label, hint, error, className, ...props }: TextFieldProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {(attributes) => (
        <input className={clsx('form-control', className)} {...attributes} {...props} />
      )}
    </FieldFrame>
  );
}

type TextAreaProps = FieldProps & ComponentProps<'textarea'>;

export function TextArea({ label, hint, error, ...props }: TextAreaProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {(attributes) => (
        <textarea rows={3} className="form-control py-2.5" {...attributes} {...props} />
      )}
    </FieldFrame>
  );
}

export interface SelectOption {
  value: string;
  label: string;
}

interface SelectProps extends Omit<ComponentProps<'select'>, 'onChange' | 'children'> {
  options: SelectOption[];
  onChange: (value: string) => void;
}

/** A native select without a visible label; pass `aria-label` or use `SelectField`. */
export function Select({ options, onChange, className, ...props }: SelectProps) {
  return (
    <span className={clsx('relative inline-flex min-w-0', className)}>
      <select
        className="form-control w-full cursor-pointer appearance-none truncate pe-9"
        onChange={(event) => onChange(event.target.value)}
        {...props}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown size={16} className="pointer-events-none absolute end-3 top-3.5 text-muted" />
    </span>
  );
}

export function SelectField({ label, hint, error, ...props }: FieldProps & SelectProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {(attributes) => <Select {...attributes} {...props} />}
    </FieldFrame>
  );
}

interface CheckboxProps extends Omit<ComponentProps<'input'>, 'type'> {
  label: string;
  hint?: string;
}

export function Checkbox({ label, hint, ...props }: CheckboxProps) {
  return (
    <label className="flex min-h-11 cursor-pointer items-center gap-2.5 py-1">
      <input type="checkbox" className="size-5 shrink-0 cursor-pointer accent-accent" {...props} />
      <span>
        {label}
        {hint ? <span className="block text-caption text-muted">{hint}</span> : null}
      </span>
    </label>
  );
}
