import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useThemeColors, useThemeName } from '@/hooks/use-theme';
import { stripInvalidCharacters } from '@/lib/text';

import { mergeClasses } from './merge-classes';
import { MAX_TEXT_SCALE } from './text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerClassName?: string;
}

/** An outlined text box without a label. Forms use `TextField`. */
export function Input({
  isInvalid = false,
  leading,
  trailing,
  containerClassName,
  className,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useThemeColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClasses(
        'min-h-13 flex-row items-center rounded-card border border-outline bg-surface',
        isFocused && 'border-accent-text',
        isInvalid && 'border-danger bg-danger-soft/40',
        containerClassName,
      )}
    >
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accentText}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // A line height shifts the text of a single-line input on iOS, so only the size is set.
        className={mergeClasses(
          'min-w-0 flex-1 self-stretch px-3.5 py-3 font-regular text-[1rem] text-foreground outline-none',
          props.multiline && 'min-h-24',
          className,
        )}
        onChangeText={(text) => onChangeText?.(stripInvalidCharacters(text))}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
