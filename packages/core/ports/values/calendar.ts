// SQL Server counts days from 0001-01-01 in the Gregorian calendar. The sums here start the year in March, which puts
// the leap day last and makes every five months 153 days long.

const MARCH_TO_JANUARY = 306;
const DAYS_IN_400_YEARS = 146_097;
const DAYS_IN_4_YEARS = 1461;
const DAYS_IN_5_MONTHS = 153;

export const SECONDS_IN_DAY = 86_400;

export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

export function dayNumber({ year, month, day }: CalendarDate): number {
  const years = month > 2 ? year : year - 1;
  const leapDays = Math.floor(years / 4) - Math.floor(years / 100) + Math.floor(years / 400);
  const monthStart = Math.floor((DAYS_IN_5_MONTHS * ((month + 9) % 12) + 2) / 5);
  return years * 365 + leapDays + monthStart + day - 1 - MARCH_TO_JANUARY;
}

/** Runs for every date in a result, so it truncates with `| 0`, which costs an interpreter no call. */
export function calendarDate(days: number): CalendarDate {
  const quarterDays = 4 * (days + MARCH_TO_JANUARY) + 3;
  const inCentury = (quarterDays % DAYS_IN_400_YEARS) | 3;
  const years = 100 * ((quarterDays / DAYS_IN_400_YEARS) | 0) + ((inCentury / DAYS_IN_4_YEARS) | 0);
  const fifthDays = 5 * ((inCentury % DAYS_IN_4_YEARS) >> 2) + 2;
  const months = (fifthDays / DAYS_IN_5_MONTHS) | 0;
  const day = (((fifthDays % DAYS_IN_5_MONTHS) / 5) | 0) + 1;
  return months < 10 ? { year: years, month: months + 3, day } : { year: years + 1, month: months - 9, day };
}

/** The day from which datetime and smalldatetime count. */
export const DAY_1900 = dayNumber({ year: 1900, month: 1, day: 1 });
export const LAST_DAY = dayNumber({ year: 9999, month: 12, day: 31 });
export const FIRST_DATETIME_DAY = dayNumber({ year: 1753, month: 1, day: 1 });
