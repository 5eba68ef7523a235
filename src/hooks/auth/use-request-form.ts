import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { ZodMiniType } from 'zod/mini';

import { ApiError } from '@/api/api-error';
import { dismissToast } from '@/stores/toast-store';

import { useDescribeRequestError, useShowRequestError } from './use-request-error';

interface RequestFormOptions<Values extends FieldValues> {
  schema: ZodMiniType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The field that each of these error codes of the server is about. */
  fieldNamesByErrorCode?: Partial<Record<string, FieldPath<Values>>>;
  sendRequest: (values: Values) => Promise<void>;
}

interface RequestForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'setFocus'
> {
  isSubmitting: boolean;
  submitForm: () => void;
}

/** A form that needs the server. A failure shows beside its field or as a toast, and the input stays. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldNamesByErrorCode = {},
  sendRequest,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const showRequestError = useShowRequestError();
  const describeError = useDescribeRequestError();
  const { control, setFocus, setError, handleSubmit, formState } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting } = formState;

  function reportError(error: unknown) {
    const fieldName = error instanceof ApiError && fieldNamesByErrorCode[error.code];
    if (!fieldName) return showRequestError(error);
    const message = describeError(error);
    setError(fieldName, { type: 'server', message }, { shouldFocus: true });
    AccessibilityInfo.announceForAccessibility(message);
  }

  function submitForm() {
    if (isSubmitting) return;
    dismissToast();
    void handleSubmit((values) => sendRequest(values).catch(reportError))();
  }

  return { control, setFocus, isSubmitting, submitForm };
}
