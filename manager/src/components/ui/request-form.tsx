import type { FormEventHandler, ReactNode } from 'react';

import { Button } from './button';
import { ErrorNotice } from './error-state';

interface RequestFormProps {
  submitLabel: string;
  request: { isPending: boolean; error: Error | null };
  onSubmit: FormEventHandler;
  children: ReactNode;
}

/** A column of fields, the failure of the last request, and the submit button. */
export function RequestForm({ submitLabel, request, onSubmit, children }: RequestFormProps) {
  return (
    <form noValidate className="flex flex-col gap-4" onSubmit={onSubmit}>
      {children}
      <ErrorNotice error={request.error} />
      <Button type="submit" variant="primary" className="mt-1" isPending={request.isPending}>
        {submitLabel}
      </Button>
    </form>
  );
}
