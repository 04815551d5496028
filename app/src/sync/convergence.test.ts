import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharedTestServer } from '../../testing/sync';
import { Rehearsal, steps } from '../../testing/sync/rehearsal';

const server = sharedTestServer();
const seed = Number(process.env.SYNC_SEED ?? 1);
const numRuns = Number(process.env.SYNC_RUNS ?? 5);

test(
  'through random work and a faulty network, every client ends equal to a fresh fetch',
  { timeout: numRuns * 120_000 },
  async () => {
    const outcomes = new Set();
    const property = fc.asyncProperty(steps, async (script) => {
      const rehearsal = await Rehearsal.begin(server);
      try {
        for (const step of script) await rehearsal.take(step);
        await rehearsal.expectConvergence();
        expect(rehearsal.glitches).toEqual([]);
        rehearsal.outcomesSeen().forEach((state) => outcomes.add(state));
      } finally {
        rehearsal.end();
      }
    });
    await fc.assert(property, { seed, numRuns, endOnFailure: true });
    // Refused moves converge too, so this shows that marking and ticking took place.
    expect(outcomes).toEqual(new Set(['decision', 'action', 'done']));
  },
);
