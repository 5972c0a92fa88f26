import type { SqlEvent, SqlMessage } from '@core/ports/sqlClient';

export const startOfNumbers: SqlEvent = { kind: 'columns', columns: [{ name: 'n', type: { name: 'int' } }] };

export function numberRows(count: number): SqlEvent {
  return { kind: 'rows', rows: Array.from({ length: count }, (_, at) => [String(at + 1)]) };
}

/** A whole result set whose one column, `n`, counts from 1. */
export function numbers(count: number): SqlEvent[] {
  return [startOfNumbers, numberRows(count), { kind: 'rowCount', count }];
}

export function printed(text: string): SqlEvent {
  return { kind: 'message', message: { kind: 'info', text, number: 0, severity: 0, line: 1, procedure: '' } };
}

export function serverError(details: Partial<SqlMessage> = {}): SqlEvent {
  const text = 'Divide by zero error encountered.';
  return {
    kind: 'message',
    message: { kind: 'error', text, number: 8134, severity: 16, line: 1, procedure: '', ...details },
  };
}
