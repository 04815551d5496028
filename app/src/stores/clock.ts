import { create } from 'zustand';
import { calendarDate } from '@/utils/dates';

const read = (): { now: number; today: string } => ({
  now: Date.now(),
  today: calendarDate(Date.now()),
});

/** One timer for everything that ages. Select the words shown, and only a change re-renders. */
export const useClock = create(read);

export function startClock(): () => void {
  const timer = setInterval(() => useClock.setState(read()), 1000);
  return () => clearInterval(timer);
}
