import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { LocalWindows } from './windows';

afterEach(() => void vi.useRealTimers());

test('admits exactly what a count of the last window would, and says how long to wait', () => {
  const gaps = fc.array(fc.nat(40), { maxLength: 200, size: 'max' });
  const property = fc.property(gaps, fc.integer({ min: 1, max: 6 }), (pauses, most) => {
    const windows = new LocalWindows();
    const admitted: number[] = [];
    let now = 0;
    for (const pause of pauses) {
      vi.setSystemTime((now += pause));
      const recent = admitted.filter((time) => time > now - 100);
      const wait = recent.length < most ? 0 : recent[0] + 100 - now;
      expect(windows.admit('key', most, 100)).toBe(wait);
      if (wait === 0) admitted.push(now);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
