import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormRegisterReturn,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import auth from '@/translations/en/auth.json';

const validationMessages: Record<string, string> = auth.validation;

interface AccountForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'handleSubmit' | 'reset'
> {
  /** Returns the props that connect a `TextField` to the value `name` and to its error. */
  registerField(name: Path<Values>): UseFormRegisterReturn & { error?: string };
}

/** A form for one of `@/lib/account-schemas`, whose messages are translation keys. */
export function useAccountForm<Values extends FieldValues>(
  schema: ZodMiniType<Values, Values>,
  defaultValues?: DefaultValues<Values>,
): AccountForm<Values> {
  const { register, handleSubmit, reset, getFieldState, formState } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  return {
    handleSubmit,
    reset,
    registerField(name) {
      const messageKey = getFieldState(name, formState).error?.message;
      return { ...register(name), error: messageKey && validationMessages[messageKey] };
    },
  };
}
