/** What a keyboard must not capitalise or correct. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const USERNAME = {
  ...VERBATIM,
  autoComplete: 'username',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export const CURRENT_PASSWORD = { ...VERBATIM, autoComplete: 'current-password', secureTextEntry: true } as const;

export const NEW_PASSWORD = { ...CURRENT_PASSWORD, autoComplete: 'new-password' } as const;
