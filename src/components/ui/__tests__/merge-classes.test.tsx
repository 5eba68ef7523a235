import { mergeClasses } from '../merge-classes';

it.each([
  ['font-regular text-body', 'font-bold', 'text-body font-bold'],
  ['text-body', 'text-caption', 'text-caption'],
  ['text-body', 'text-muted', 'text-body text-muted'],
  ['size-12', 'size-[54px]', 'size-[54px]'],
])('merges "%s" and "%s" into "%s"', (base, override, expected) => {
  expect(mergeClasses(base, override)).toBe(expected);
});
