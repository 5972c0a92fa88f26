import { CulvertError } from '@core/ports/errors';

/** A value was refused before anything was sent. The message fits under the column's field. */
export class ColumnError extends CulvertError {
  constructor(
    readonly column: string,
    problem: string,
  ) {
    super('invalid', problem);
  }
}

/** A change was sent and no answer came. Its code is not the cause's, since those are retried or not shown. */
export class OutcomeUnknownError extends CulvertError {
  constructor(cause: unknown) {
    super('conflict', 'Outcome unknown: the change was sent, but the server’s answer did not arrive.', {
      hint: 'It was saved whole or not at all. Refresh the table and look before you try again.',
      cause,
    });
  }
}

export function readOnlyTable(): CulvertError {
  return new CulvertError('unsupported', 'These rows cannot be changed, because no key tells them apart.');
}

export function maskedKey(): CulvertError {
  return new CulvertError('unsupported', 'This row’s key is masked for this login, so it could lead to another row.', {
    hint: 'Use a login with the UNMASK permission.',
  });
}

export function rowGone(): CulvertError {
  return new CulvertError('notFound', 'This row is no longer there.', {
    hint: 'It was deleted, or its key was changed. Refresh the table.',
  });
}

export function rowMoved(): CulvertError {
  return new CulvertError('conflict', 'The rows have changed since this page was loaded.', {
    hint: 'Refresh the table, then open the value again.',
  });
}

export function keyNotUnique(): CulvertError {
  return new CulvertError('conflict', 'Several rows have this key.', {
    hint: 'The table’s key may have been dropped. Open the table again.',
  });
}

export function rolledBack(count: number): CulvertError {
  return new CulvertError('conflict', `The change affected ${count} rows instead of one, so it was rolled back.`, {
    hint:
      count === 0
        ? 'Someone may have added, changed or deleted the row meanwhile. Refresh the table.'
        : keyNotUnique().hint,
  });
}

export function columnAltered(cause: unknown): CulvertError {
  return new CulvertError('conflict', 'A column was altered after this table was opened, so nothing was changed.', {
    hint: 'Refresh the table, then try again.',
    cause,
  });
}
