import { type ComponentProps, useLayoutEffect, useRef } from 'react';

interface ModalProps extends Omit<ComponentProps<'dialog'>, 'onClose' | 'ref'> {
  onClose: () => void;
}

/** A native modal dialog, open while mounted. The browser traps and restores the focus. */
export function Modal({ onClose, ...props }: ModalProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  // A layout effect cleans up before the element is removed, so close() can restore the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      onCancel={(event) => {
        event.preventDefault();
        onClose();
      }}
      {...props}
    />
  );
}
