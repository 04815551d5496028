/** An app has no page to reload or leave. */
export const useUnloadWarning: (unsaved: boolean) => void = () => {};
