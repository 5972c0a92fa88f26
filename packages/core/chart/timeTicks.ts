import { range, tickStep } from 'd3-array';
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { ChartPlot } from './model';

dayjs.extend(utc);

export interface Tick {
  at: number;
  label: string;
}

type TimeScale = Pick<ChartPlot['x'], 'kind' | 'min' | 'max'>;

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const YEAR = 365.25 * DAY;
const MONTH = YEAR / 12;
const FIRST_MONDAY = 4 * DAY;

const times = (unit: number, counts: number[]) => counts.map((count) => count * unit);
const EVEN_STEPS = [
  ...times(1, [1, 2, 5, 10, 20, 50, 100, 200, 500]),
  ...times(SECOND, [1, 2, 5, 10, 15, 30]),
  ...times(MINUTE, [1, 2, 5, 10, 15, 30]),
  ...times(HOUR, [1, 2, 3, 4, 6, 12]),
  ...times(DAY, [1, 2, 3, 7, 14]),
];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12];

/** About `count` round moments within the scale. */
export function roundTimes({ kind, min, max }: TimeScale, count: number): number[] {
  const wanted = Math.max((max - min) / count, kind === 'date' ? DAY : 0);
  const step = EVEN_STEPS.find((candidate) => candidate >= wanted);
  if (step) {
    const steps = range(Math.ceil((min - FIRST_MONDAY) / step), Math.floor((max - FIRST_MONDAY) / step) + 1);
    return steps.map((index) => FIRST_MONDAY + index * step);
  }
  const months = MONTH_STEPS.find((candidate) => candidate * MONTH >= wanted) ?? 12 * tickStep(0, wanted / YEAR, 1);
  const january = dayjs
    .utc(Math.floor(min / DAY) * DAY)
    .date(1)
    .month(0);
  const start = january.subtract(january.year() % Math.ceil(months / 12), 'year');
  return range(0, (max - start.valueOf()) / MONTH + 1, months)
    .map((offset) => start.add(offset, 'month').valueOf())
    .filter((at) => at >= min && at <= max);
}

/** Labels moments as briefly as tells them apart, with the year or the day wherever it changes. */
export function labelTimes(places: number[], { kind, min, max }: TimeScale): Tick[] {
  const moments = places.map((at) => dayjs.utc(Math.floor(at)));
  const areWhole = (unit: number) => places.every((at) => at % unit === 0);
  const areDays = kind !== 'time' && areWhole(DAY);
  const areMonths = areDays && moments.length > 1 && moments.every((moment) => moment.date() === 1);
  const areYearsApart = places[1] - places[0] > YEAR - DAY;
  const seconds = areWhole(SECOND) ? ':ss' : ':ss.SSS';
  const clock = `HH:mm${areWhole(MINUTE) ? '' : seconds}`;

  function patternOf(moment: Dayjs, before?: Dayjs): string {
    const isNewYear = before ? moment.year() !== before.year() : moment.year() === moments.at(-1)?.year();
    if (areMonths && moment.month() === 0) return 'YYYY';
    if (areMonths) return isNewYear || areYearsApart ? 'MMM YYYY' : 'MMM';
    if (areDays)
      return moments.length === 1 || areYearsApart || (isNewYear && max - min > YEAR / 2) ? 'D MMM YYYY' : 'D MMM';
    if (kind === 'time' || before?.isSame(moment, 'day')) return clock;
    return before && moment.valueOf() % DAY === 0 ? 'D MMM' : `D MMM ${clock}`;
  }

  return moments.map((moment, index) => ({
    at: places[index],
    label: moment.format(patternOf(moment, moments[index - 1])),
  }));
}

/** Both ends of the scale, each no finer than its span calls for. */
export function labelEnds({ min, max }: TimeScale): Tick[] {
  const patterns: [span: number, pattern: string][] = [
    [2 * YEAR, 'YYYY'],
    [YEAR / 2, 'MMM ’YY'],
    [DAY, 'D MMM'],
    [10 * MINUTE, 'HH:mm'],
    [10 * SECOND, 'HH:mm:ss'],
  ];
  const pattern = patterns.find(([span]) => max - min >= span)?.[1] ?? 'HH:mm:ss.SSS';
  return [min, max].map((at) => ({ at, label: dayjs.utc(Math.floor(at)).format(pattern) }));
}
