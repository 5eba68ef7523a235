import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="muted" className="pb-2">
        {message}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          onPress={sheetProps.onClose}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
