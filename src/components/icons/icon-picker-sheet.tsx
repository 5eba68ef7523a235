import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIconSearchIndex } from '@/hooks/waypoints/use-icon-search-index';
import type { IconId } from '@/lib/icons/icon-types';

import { IconBrowser } from './icon-browser';
import { IconMeaning } from './icon-meaning';
import { IconSearchResults } from './icon-search-results';

interface IconPickerProps {
  initialIconId: string | undefined;
  recentIconIds: readonly string[];
  onChoose: (iconId: string) => void;
}

function IconPicker({ initialIconId, recentIconIds, onChoose }: IconPickerProps) {
  const { t } = useTranslation('waypoints');
  const [query, setQuery] = useState('');
  const [selectedIconId, setSelectedIconId] = useState(initialIconId);
  // On a small phone the keyboard and the footer together would leave no room for the results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useIconSearchIndex();

  const selectIcon = useCallback((iconId: IconId) => {
    Keyboard.dismiss();
    setSelectedIconId(iconId);
  }, []);

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField value={query} onChangeText={setQuery} placeholder={t('picker.search')} />
      </View>
      {query.trim() ? (
        <IconSearchResults
          query={query}
          selectedIconId={selectedIconId}
          onSelect={selectIcon}
          onChoose={onChoose}
          onClearQuery={() => setQuery('')}
        />
      ) : (
        <IconBrowser
          selectedIconId={selectedIconId}
          recentIconIds={recentIconIds}
          onSelect={selectIcon}
        />
      )}
      {isKeyboardVisible ? null : (
        <View className="gap-2.5 border-t border-border px-4 py-3">
          {selectedIconId ? (
            <IconMeaning iconId={selectedIconId} />
          ) : (
            <View className="min-h-10 justify-center">
              <Text color="muted">{t('picker.hint')}</Text>
            </View>
          )}
          <Button
            label={t('picker.use')}
            isDisabled={!selectedIconId}
            onPress={() => selectedIconId && onChoose(selectedIconId)}
          />
        </View>
      )}
    </>
  );
}

type IconPickerSheetProps = IconPickerProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

export function IconPickerSheet({ isOpen, onClose, onChoose, ...props }: IconPickerSheetProps) {
  const { t } = useTranslation('waypoints');

  function chooseIcon(iconId: string) {
    onClose();
    onChoose(iconId);
  }

  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={t('picker.title')}>
      <IconPicker {...props} onChoose={chooseIcon} />
    </Sheet>
  );
}
