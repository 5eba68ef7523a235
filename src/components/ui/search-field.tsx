import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';
import { useIsLargeText } from './use-is-large-text';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label for screen readers. Large text shows "Search", as a placeholder cannot wrap. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={isLargeText ? t('search') : placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className="ps-2.5"
      leading={
        <View className="ps-3.5">
          <Icon as={Search} size={20} color="muted" />
        </View>
      }
      trailing={
        value ? (
          <IconButton
            icon={X}
            color="muted"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
}
