/** A phone moves its screen reader's focus by itself. */
export function recoverFocus(): void {}

export function passFocusOn(): void {}
