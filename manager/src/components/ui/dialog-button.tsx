import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from './button';

interface DialogButtonProps extends ComponentProps<typeof Button> {
  /** Called while the dialog is open, so each opening starts with fresh state. */
  renderDialog: (close: () => void) => ReactNode;
}

export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen ? renderDialog(() => setIsOpen(false)) : null}
    </>
  );
}
