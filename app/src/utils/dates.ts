import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** The `yyyy-mm-dd` of a moment on this device's calendar. */
export const calendarDate = (moment: Date | number | string): string =>
  lightFormat(moment, 'yyyy-MM-dd');

export const daysAfter = (date: string, days: number): string =>
  calendarDate(addDays(parseISO(date), days));

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Each takes a timestamp or a calendar date; a calendar date is the same in every time zone. */
export interface DateWording {
  time(moment: string): string;
  date(moment: string): string;
  weekdayDate(moment: string): string;
  day(moment: string): string;
  ago(moment: string, now: number): string;
}

const formats = new Map<string, Intl.DateTimeFormat>();

export function dateWording(language: string, t: TFunction, today: string): DateWording {
  const format = (moment: string, options: Intl.DateTimeFormatOptions): string => {
    // Making a formatter costs far more than using one.
    const key = language + JSON.stringify(options);
    const formatter = formats.get(key) ?? new Intl.DateTimeFormat(language, options);
    formats.set(key, formatter);
    return formatter.format(parseISO(moment));
  };
  const dated = (moment: string, weekday?: 'short'): string => {
    const year = isSameYear(parseISO(moment), parseISO(today)) ? undefined : 'numeric';
    return format(moment, { weekday, year, month: 'short', day: 'numeric' });
  };
  const daysAgo = (moment: string): number =>
    differenceInCalendarDays(parseISO(today), parseISO(moment));
  const time = (moment: string): string => format(moment, { hour: 'numeric', minute: '2-digit' });

  return {
    time,
    date: (moment) => dated(moment),
    weekdayDate: (moment) => dated(moment, 'short'),
    day: (moment) =>
      [t('time.today'), t('time.yesterday')][daysAgo(moment)] ?? dated(moment, 'short'),
    ago(moment, now) {
      const minutes = differenceInMinutes(now, moment);
      if (minutes < 1) return t('time.now');
      if (minutes < 60) return t('time.minutes', { minutes });
      return [time(moment), t('time.yesterday')][daysAgo(moment)] ?? dated(moment);
    },
  };
}
