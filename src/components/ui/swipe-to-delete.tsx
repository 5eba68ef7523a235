import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './icon';
import { Text } from './text';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/**
 * Deletes a row that is swiped open. The screen also offers a visible control and an undo. In a
 * FlashList, give it the record's id as `key`, or a recycled row stays open.
 */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  return (
    <Swipeable
      rightThreshold={72}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View
          aria-hidden
          className="ms-2 w-24 items-center justify-center gap-1 rounded-card bg-danger-fill"
        >
          <Icon as={Trash} color="onAccent" />
          <Text variant="caption" color="onAccent" className="font-semibold">
            {t('delete')}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
