// Validation rules and keyboard settings shared by react-hook-form fields.

export function requireText(message) {
  return { validate: text => Boolean(text?.trim()) || message };
}

/** Adapts a function that returns an error message or null. */
export function createRule(findError) {
  return { validate: text => findError(text) ?? true };
}

export function trimValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      value?.trim() ?? null,
    ]),
  );
}

export const EMAIL_RULES = {
  pattern: {
    value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/,
    message: 'Enter an address such as office@example.com',
  },
};

export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const EMAIL_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  inputMode: 'email',
};
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
};
