import { ApiError } from '../http/errors';

const CAPACITIES = {
  participants: { most: 500, what: 'active participants in a room', cure: 'Someone must go first' },
  invites: { most: 200, what: 'open invites in a room', cure: 'Revoke one first' },
  outcomes: { most: 5000, what: 'outcomes in a room', cure: 'Clear one first' },
  hostedRooms: { most: 2000, what: 'rooms hosted by one person', cure: 'Delete one first' },
} as const;

/** Refuses one more of something that there are `count` of. */
export function requireSpace(kind: keyof typeof CAPACITIES, count: number): void {
  const { most, what, cure } = CAPACITIES[kind];
  if (count >= most) throw new ApiError('limit_reached', `The limit is ${most} ${what}. ${cure}.`);
}
