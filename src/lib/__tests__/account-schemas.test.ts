import { joinTeamSchema, signInSchema, signUpSchema } from '@/lib/account-schemas';

describe('team code', () => {
  it.each([' ab12-cd34 ', 'AB12 CD34', 'ab12–cd34', 'ＡＢ１２ＣＤ３４'])(
    'reads "%s" as the clean code',
    (teamCode) => {
      expect(joinTeamSchema.parse({ teamCode })).toEqual({ teamCode: 'AB12CD34' });
    },
  );

  it.each(['AB12C', 'AB12CD34EF5', 'AB12_CD34', ''])('refuses "%s"', (teamCode) => {
    expect(joinTeamSchema.safeParse({ teamCode }).error?.issues[0]?.message).toBe('teamCode');
  });
});

it('reads an email with capitals and a trailing space as the clean address', () => {
  const { email } = signInSchema.parse({ email: 'Tom.Ashby@Example.org ', password: 'x' });
  expect(email).toBe('tom.ashby@example.org');
});

it('keeps the spaces of a password', () => {
  const { password } = signInSchema.parse({ email: 'tom@example.org', password: ' two words ' });
  expect(password).toBe(' two words ');
});

it('names each invalid field of a sign-up', () => {
  const { error } = signUpSchema.safeParse({ displayName: ' ', email: 'tom', password: 'short' });
  expect(error?.issues.map((issue) => issue.message)).toEqual([
    'nameRequired',
    'email',
    'passwordTooShort',
  ]);
});
