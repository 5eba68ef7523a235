import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { type ReactNode, useId } from 'react';

import { Button, IconButton } from './button';
import { ErrorNotice } from './error-state';
import { Modal } from './modal';

interface DialogProps {
  title: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, isWide = false, onClose, children }: DialogProps) {
  const titleId = useId();
  return (
    <Modal
      aria-labelledby={titleId}
      onClose={onClose}
      className={clsx(
        isWide ? 'w-[40rem]' : 'w-[32rem]',
        'font-normal max-w-[calc(100vw-2rem)] whitespace-normal rounded-2xl border bg-surface p-6 text-start text-foreground shadow-2xl backdrop:bg-scrim/60',
      )}
    >
      <header className="mb-3 flex items-start justify-between gap-3">
        <h2 id={titleId} className="user-text font-bold text-heading">
          {title}
        </h2>
        <IconButton icon={X} label="Close" className="-me-3 -mt-2.5" onClick={onClose} />
      </header>
      {children}
    </Modal>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  isDestructive?: boolean;
  /** The request that `onConfirm` starts. Its failure is shown and the dialog stays open. */
  request: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  request,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog {...dialogProps}>
      <form
        noValidate
        className="flex flex-col gap-4"
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm();
        }}
      >
        {children}
        <ErrorNotice error={request.error} />
        <div className="mt-1 flex flex-wrap justify-end gap-2">
          <Button onClick={dialogProps.onClose}>Cancel</Button>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={request.isPending}
          >
            {confirmLabel}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
