import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { dismissToast } from '@/stores/toast-store';

import { useShowRequestError } from './use-request-error';

interface RequestFormOptions<Values extends FieldValues> {
  schema: ZodMiniType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<void>;
}

interface RequestForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'setFocus'
> {
  isSubmitting: boolean;
  submitForm: () => void;
}

/** A form that needs the server. A failed request shows a toast and keeps what was typed. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const showRequestError = useShowRequestError();
  const { control, setFocus, handleSubmit, formState } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting } = formState;

  function submitForm() {
    if (isSubmitting) return;
    dismissToast();
    void handleSubmit((values) => sendRequest(values).catch(showRequestError))();
  }

  return { control, setFocus, isSubmitting, submitForm };
}
