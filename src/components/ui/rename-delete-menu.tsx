import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from './confirm-sheet';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { RenameSheet } from './rename-sheet';
import { Sheet } from './sheet';

interface RenameDeleteMenuProps {
  buttonLabel: string;
  name: string;
  maxNameLength: number;
  renameTitle: string;
  deleteTitle: string;
  deleteMessage: string;
  /** Absent when the item can only be deleted. */
  onRename?: (name: string) => void;
  /** Called once the user has confirmed. */
  onDelete: () => void;
}

/** A "more" button with the sheets that rename an item and confirm its deletion. */
export function RenameDeleteMenu({ onRename, ...props }: RenameDeleteMenuProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={props.buttonLabel}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={props.name}>
        <View>
          {onRename ? (
            <ListRow icon={Pencil} label={t('rename')} onPress={() => setOpenSheet('rename')} />
          ) : null}
          <ListRow
            icon={Trash}
            label={t('delete')}
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        </View>
      </Sheet>
      {onRename ? (
        <RenameSheet
          isOpen={openSheet === 'rename'}
          onClose={closeSheet}
          title={props.renameTitle}
          initialName={props.name}
          maxLength={props.maxNameLength}
          onRename={onRename}
        />
      ) : null}
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={props.deleteTitle}
        message={props.deleteMessage}
        confirmLabel={t('delete')}
        isDestructive
        onConfirm={props.onDelete}
      />
    </>
  );
}
