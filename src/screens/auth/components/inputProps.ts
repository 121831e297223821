export const EMAIL_INPUT_PROPS = {
  icon: 'mail',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  textContentType: 'username',
  placeholder: 'fan@example.com',
} as const;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  icon: 'lock',
  isPassword: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  icon: 'lock',
  isPassword: true,
  autoComplete: 'new-password',
} as const;
