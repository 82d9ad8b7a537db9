/** Lets a keyboard-type scanner send the next code. React Native reads the first prop, its web port the second. */
export const KEEP_FOCUS_ON_SUBMIT = { submitBehavior: 'submit', blurOnSubmit: false } as const;
