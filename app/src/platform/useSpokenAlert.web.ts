/** Browsers read out `alert` and `status` roles themselves. */
export const useSpokenAlert: (text: string | null | undefined) => void = () => {};
