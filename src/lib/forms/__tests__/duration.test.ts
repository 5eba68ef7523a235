import { toDurationAnswer, toDurationTexts } from '../duration';

it.each([
  ['1', '35', 95],
  ['', '90', 90],
  ['2', '', 120],
  ['', ' ', undefined],
])('reads %j hours and %j minutes as %s', (hours, minutes, expected) => {
  expect(toDurationAnswer({ hours, minutes })).toBe(expected);
});

it('splits stored minutes into hours and minutes', () => {
  expect(toDurationTexts(95)).toEqual({ hours: '1', minutes: '35' });
});

it.each(['1,5', '-1'])('keeps the unreadable hours %j as typed', (hours) => {
  const texts = { hours, minutes: '70' };

  expect(toDurationTexts(toDurationAnswer(texts))).toEqual(texts);
});
