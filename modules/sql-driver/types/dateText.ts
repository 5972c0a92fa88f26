import { calendarDate, LAST_DAY, SECONDS_IN_DAY } from '@core/ports/values/calendar';
import { MAX_OFFSET_MINUTES } from '@core/ports/values/dates';
import { malformed } from '../errors';

const TWO_DIGITS = Array.from({ length: 100 }, (_, number) => String(number).padStart(2, '0'));
/** `-MM-DD` by month and day. */
const MONTH_AND_DAY = TWO_DIGITS.slice(0, 13).map((month) => TWO_DIGITS.slice(0, 32).map((day) => `-${month}-${day}`));
/** `hh:mm` for each minute of the day. */
const CLOCK = TWO_DIGITS.slice(0, 24).flatMap((hour) => TWO_DIGITS.slice(0, 60).map((minute) => `${hour}:${minute}`));
const SECONDS = TWO_DIGITS.slice(0, 60).map((second) => `:${second}`);

/** `days` counts from 0001-01-01. */
export function dateText(days: number): string {
  if (days < 0 || days > LAST_DAY) throw malformed('a date is outside the years 0001 to 9999');
  const { year, month, day } = calendarDate(days);
  return TWO_DIGITS[(year / 100) | 0] + TWO_DIGITS[year % 100] + MONTH_AND_DAY[month][day];
}

export function timeText(seconds: number, fraction: number, scale: number): string {
  if (seconds >= SECONDS_IN_DAY) throw malformed('a time is past the end of the day');
  const clock = CLOCK[(seconds / 60) | 0] + SECONDS[seconds % 60];
  return scale === 0 ? clock : `${clock}.${`${fraction}`.padStart(scale, '0')}`;
}

export function offsetText(minutes: number): string {
  if (Math.abs(minutes) > MAX_OFFSET_MINUTES) throw malformed('an offset is more than 14 hours');
  return minutes < 0 ? `-${CLOCK[-minutes]}` : `+${CLOCK[minutes]}`;
}
