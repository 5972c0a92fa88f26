import type { SqlEvent } from '@core/ports/sqlClient';
import { numberRows, numbers, printed, serverError, startOfNumbers } from '@test/fakes/replyEvents';
import { MAX_MESSAGES, MAX_RESULT_SETS, RunRecorder } from './RunRecorder';

function record(events: SqlEvent[], rowLimit = 1000, ending = 'whole') {
  const recorder = new RunRecorder(rowLimit);
  for (const event of events) recorder.record(event);
  recorder.endReply(ending);
  return recorder.toRun({ durationMs: 0 });
}

it.each([
  [1000, false],
  [1001, true],
])('at a limit of 1,000, marks %i rows as truncated: %s', (count, truncated) => {
  expect(record(numbers(count)).resultSets[0]).toMatchObject({ rows: { length: 1000 }, truncated, totalRows: count });
});

it('gives each result set the whole limit', () => {
  const { resultSets } = record([...numbers(3), ...numbers(3)], 2);
  expect(resultSets.map((set) => set.rows.length)).toEqual([2, 2]);
});

it('tells rows that were returned from rows that were changed', () => {
  const { messages } = record([...numbers(2), { kind: 'rowCount', count: 2 }]);
  expect(messages).toMatchObject([{ returned: true }, { returned: false }]);
});

it('marks a set that an error broke off', () => {
  expect(record([startOfNumbers, numberRows(2), serverError()]).resultSets[0].incomplete).toBe(true);
});

it('does not blame a set for the error of a later statement', () => {
  expect(record([...numbers(2), serverError()]).resultSets[0].incomplete).toBe(false);
});

it('does not blame a set under NOCOUNT for the error of a later statement', () => {
  const events = [startOfNumbers, numberRows(2), { kind: 'uncountedEnd', whole: true }, serverError()];
  expect(record(events).resultSets[0]).toMatchObject({ incomplete: false, totalRows: 2 });
});

it('does not blame a set under NOCOUNT for the cancel of a later statement', () => {
  const events = [startOfNumbers, numberRows(2), { kind: 'uncountedEnd', whole: true }];
  expect(record(events, 1000, 'brokenOff').resultSets[0].incomplete).toBe(false);
});

it('marks a set that was broken off with no message', () => {
  const events = [startOfNumbers, numberRows(2), { kind: 'uncountedEnd', whole: false }];
  expect(record(events).resultSets[0].incomplete).toBe(true);
});

it('does not call the source rows that FOR XML counts changed', () => {
  const { messages } = record([startOfNumbers, numberRows(1), { kind: 'rowCount', count: 60 }]);
  expect(messages).toMatchObject([{ returned: true }]);
});

it('does not call the rows of a set that it cannot keep changed', () => {
  const { messages } = record(Array.from({ length: MAX_RESULT_SETS + 1 }, () => numbers(1)).flat());
  expect(messages.at(-1)).toMatchObject({ returned: true });
});

it('counts the result sets that it cannot keep', () => {
  const run = record(Array.from({ length: MAX_RESULT_SETS + 5 }, () => numbers(1)).flat());
  expect(run).toMatchObject({ resultSets: { length: MAX_RESULT_SETS }, leftOut: { resultSets: 5 } });
});

it('counts the messages that it cannot keep', () => {
  const run = record(Array(MAX_MESSAGES + 7).fill(printed('again')));
  expect(run).toMatchObject({ messages: { length: MAX_MESSAGES }, leftOut: { messages: 7 } });
});

it('keeps an error that follows a flood of PRINTs', () => {
  const run = record([...Array(MAX_MESSAGES + 7).fill(printed('again')), serverError()]);
  expect(run.messages.at(-1)).toMatchObject({ kind: 'error' });
});

it('truncates a set of huge values before it fills the memory', () => {
  const blob = new Uint8Array(50 * 2 ** 20);
  const run = record([startOfNumbers, { kind: 'rows', rows: [...Array(20).fill([blob]), [null]] }]);
  expect([run.resultSets[0].rows.length, run.resultSets[0].truncated]).toEqual([5, true]);
});
