import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAction } from '@/hooks/use-save-action';
import { stripInvalidCharacters } from '@/lib/text';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { TextField } from './text-field';

interface RenameFormProps {
  initialName: string;
  maxLength: number;
  /** Writes the name. If it throws, the sheet stays open with the text. */
  onRename: (name: string) => void;
  onClose: () => void;
}

function RenameForm({ initialName, maxLength, onRename, onClose }: RenameFormProps) {
  const { t } = useTranslation(['common', 'tracks']);
  const runSave = useSaveAction();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = stripInvalidCharacters(text).trim();

  function submitName() {
    setHasSubmitted(true);
    if (name !== '' && runSave(() => onRename(name))) onClose();
  }

  return (
    <>
      <TextField
        label={t('tracks:rename.label')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        maxLength={maxLength}
        error={hasSubmitted && name === '' ? t('tracks:rename.empty') : undefined}
        returnKeyType="done"
        selectTextOnFocus
      />
      <Button label={t('save')} onPress={submitName} />
    </>
  );
}

type RenameSheetProps = RenameFormProps & Pick<SheetProps, 'isOpen' | 'title'>;

export function RenameSheet({ isOpen, title, ...formProps }: RenameSheetProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <RenameForm {...formProps} />
    </Sheet>
  );
}
