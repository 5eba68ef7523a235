import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

import { mergeClasses } from './merge-classes';

const stateClasses = 'data-[active=true]:opacity-60 data-[disabled=true]:opacity-40';

function StyledRoot({ className, ...props }: PressableProps) {
  return (
    <NativePressable role="button" className={mergeClasses(stateClasses, className)} {...props} />
  );
}

/** The base of every control: a button role by default, dimmed while pressed or disabled. */
export const Pressable = createPressable({ Root: StyledRoot });
