import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { showToast } from '@/stores/toast-store';
import { en } from '@/translations/en';

function isTranslatedCode(code: string): code is keyof typeof en.auth.errors {
  return code in en.auth.errors;
}

/** Returns a function that describes a failed account or team request for the user. */
export function useDescribeRequestError(): (error: unknown) => string {
  const { t } = useTranslation('auth');
  return useCallback(
    (error) => {
      const code = error instanceof ApiError ? error.code : '';
      return t(`errors.${isTranslatedCode(code) ? code : 'unexpected'}`);
    },
    [t],
  );
}

export function useShowRequestError(): (error: unknown) => void {
  const describeError = useDescribeRequestError();
  return useCallback(
    (error) => showToast({ tone: 'error', message: describeError(error) }),
    [describeError],
  );
}
