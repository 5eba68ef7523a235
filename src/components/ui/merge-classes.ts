import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { fontSizes } from '@theme/tokens';

// Without these groups the merge would read `text-body` as a color and drop it for `text-muted`.
const classGroups = {
  'font-size': [{ text: Object.keys(fontSizes) }],
  'font-weight': ['font-regular'],
  size: [{ size: [() => true] }],
};

const resolveClasses = tva({ base: '' }, { twMergeConfig: { classGroups } });

/** Joins class names. Where two set the same property, the later one wins. */
export function mergeClasses(...classNames: (string | false | undefined)[]): string {
  return resolveClasses({ class: classNames.filter(Boolean).join(' ') });
}
