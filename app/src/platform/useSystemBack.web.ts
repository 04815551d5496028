/** A browser's Back follows its own history. */
export const useSystemBack: (onBack: () => void) => void = () => {};
