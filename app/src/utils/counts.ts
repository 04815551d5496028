/** The server stops counting unread messages at 100. */
export const shortCount = (count: number): string => (count > 99 ? '99+' : String(count));
