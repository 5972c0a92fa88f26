import { calendarDate, dayNumber, LAST_DAY } from './calendar';

const DAY_MS = 86_400_000;
const FIRST_DAY_MS = Date.parse('0001-01-01T00:00:00Z');
/** The calendar repeats after 400 years. */
const days = [...Array(146_098).keys(), LAST_DAY];

it('gives each day the date that Date gives it', () => {
  const wrong = days.filter((number) => {
    const { year, month, day } = calendarDate(number);
    const date = new Date(FIRST_DAY_MS + number * DAY_MS);
    return year !== date.getUTCFullYear() || month !== date.getUTCMonth() + 1 || day !== date.getUTCDate();
  });
  expect(wrong).toEqual([]);
});

it('finds each day again from its date', () => {
  expect(days.filter((number) => dayNumber(calendarDate(number)) !== number)).toEqual([]);
});
