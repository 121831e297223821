import {
  codeRequestSchema,
  passwordResetSchema,
} from '../../src/validation/auth';

it.each([
  [' Ｍｉｏ＠Example.JP ', 'mio@example.jp'],
  ['a..b.@docomo.example', 'a..b.@docomo.example'],
])('reads the address %s as %s', (email, expectedEmail) => {
  expect(codeRequestSchema.parse({email}).email).toBe(expectedEmail);
});

it.each(['mio', 'mio@example', 'mio@@example.jp', '@example.jp'])(
  'rejects the address %s',
  email => {
    expect(codeRequestSchema.safeParse({email}).success).toBe(false);
  },
);

it('normalizes a full-width code but not a password', () => {
  const values = {code: '０１２ ３４５ ', password: ' Ｐａｓｓｗｏｒｄ '};

  expect(passwordResetSchema.parse(values)).toEqual({
    code: '012345',
    password: values.password,
  });
});

it('counts the length of a password in code points', () => {
  const values = {code: '012345', password: '🐯'.repeat(7)};

  expect(passwordResetSchema.safeParse(values).error?.issues).toMatchObject([
    {message: 'auth.passwordTooShort'},
  ]);
});
