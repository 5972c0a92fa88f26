// These only move a date's parts into T-SQL's order, as text: no `Date`, time zone or lost digit comes into it.
// Whether there is such a day is for `checkValue` to say.

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = 'january february march april may june july august september october november december'.split(' ');

/** As in SQL Server, 49 is 2049 and 50 is 1950. */
const TWO_DIGIT_YEAR_CUTOFF = 49;

/** What T-SQL takes as it is. */
const PLAIN = /^\d{4}-(0[1-9]|1[0-2])-([0-2]\d|3[01])( \d\d:\d\d:\d\d(\.\d+)?)?$/;
const TIME = /^(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?(?:\s?([ap])\.?m\.?)?$/i;
const DAY_TIME_ZONE = /^(.{6,20}?)(?:,?[T\s]+(\d\d?:.+?)\s?(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)(?:[-/]|\. ?)(\d\d?)(?:[-/]|\. ?)(\d{4})$/;
/** 1.2.10 is more likely a version than a date. */
const SHORT_YEAR_LAST = /^(?=\d+\/|.{8}$)(\d\d?)[-/.](\d\d?)[-/.](\d\d)$/;
const DAY_AND_NAME = /^(\d\d?)\.?[ /-]([a-z]{3,})\.?[ /-](\d\d|\d{4})$/i;
const NAME_AND_DAY = /^([a-z]{3,})\.? (\d\d?),? (\d{4})$/i;

const twoDigits = (number: string | number) => String(number).padStart(2, '0');

/** As `hh:mm:ss`, with any fraction. */
export function respellTime(text: string): string | undefined {
  const match = TIME.exec(text);
  if (!match) return undefined;
  const [, hour, minutes, seconds = '00', fraction, half] = match;
  if (half && Number(hour) > 12) return undefined;
  const afternoon = half?.toLowerCase() === 'p' ? 12 : 0;
  const hours = half ? (Number(hour) % 12) + afternoon : hour;
  return `${twoDigits(hours)}:${minutes}:${seconds}${fraction ? `.${fraction}` : ''}`;
}

/** As `YYYY-MM-DD`, then any time and offset, each after a space. */
export function respellDate(text: string, order: DateOrder): string | undefined {
  if (PLAIN.test(text)) return text;
  const [, dayText, timeText, zone] = DAY_TIME_ZONE.exec(text) ?? [];
  const day = dayText && respellDay(dayText, order);
  if (!day || !timeText) return day;
  const time = respellTime(timeText);
  return time && `${day} ${time}${zone ? ` ${respellZone(zone)}` : ''}`;
}

function respellDay(text: string, order: DateOrder): string | undefined {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return joinDay(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST.exec(text) ?? SHORT_YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return order === 'dayFirst' ? joinDay(year, second, first) : joinDay(year, first, second);
  }

  const named = DAY_AND_NAME.exec(text.replace(NAME_AND_DAY, '$2 $1 $3'));
  if (!named) return undefined;
  const [, day, name, year] = named;
  return joinDay(year, MONTHS.findIndex((month) => month.startsWith(name.toLowerCase())) + 1, day);
}

function joinDay(year: string, month: string | number, day: string): string | undefined {
  if (Number(month) < 1 || Number(month) > 12 || Number(day) > 31) return undefined;
  const century = Number(year) <= TWO_DIGIT_YEAR_CUTOFF ? '20' : '19';
  return `${year.padStart(4, century)}-${twoDigits(month)}-${twoDigits(day)}`;
}

function respellZone(zone: string): string {
  const [, hours = '+00', minutes = '00'] = /^([+-]\d\d):?(\d\d)?$/.exec(zone) ?? [];
  return `${hours}:${minutes}`;
}
