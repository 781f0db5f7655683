// Autofill is off: it would offer the colorist's own details for a client's.
export const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

export const OWN_EMAIL_INPUT = { ...EMAIL_INPUT, autoComplete: 'email' } as const;
export const MAILED_CODE_INPUT = { inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true } as const;
