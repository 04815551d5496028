/** The limits that both the app's forms and the server hold to. */
export const LIMITS = {
  agendaItems: 20,
  durationMin: 240,
  pageSize: 50,
  largestPage: 200,
  inviteDays: 7,
} as const;

/** How often a client repeats `room:join` for the room on screen. */
export const HEARTBEAT_MS = 10_000;
