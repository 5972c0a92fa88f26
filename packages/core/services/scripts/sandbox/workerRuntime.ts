import { MAX_LINE_LENGTH, MAX_LOG_LINES, MAX_WAITING_QUERIES } from '../limits';

// This code runs in the sandbox's worker. It is text because Hermes keeps no function's source.

const VALUES = `
  const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const fromHex = (hex) => new Uint8Array(hex.length / 2).map((_, at) => parseInt(hex.slice(2 * at, 2 * at + 2), 16));
  const NUMBER_TYPES = ['tinyint', 'smallint', 'int', 'real', 'float'];

  function readCell(cell, type) {
    if (cell === null) return null;
    if (typeof cell === 'object') return fromHex(cell.hex);
    if (type === 'bit') return cell === '1';
    if (type === 'bigint') return BigInt(cell);
    return NUMBER_TYPES.includes(type) ? Number(cell) : cell;
  }

  function writeParameter(name, value) {
    const kind = value === null ? 'null' : typeof value;
    if (['null', 'string', 'number', 'bigint', 'boolean'].includes(kind)) return { name, kind, text: String(value) };
    if (value instanceof Date) return { name, kind: 'date', text: value.toISOString() };
    if (value instanceof Uint8Array) return { name, kind: 'bytes', text: toHex(value) };
    if (typeof value?.type === 'string') return { ...writeParameter(name, value.value), declaredType: value.type };
    if (value === undefined) throw new TypeError('The parameter ' + name + ' is undefined. For NULL, pass null.');
    throw new TypeError('The parameter ' + name + ' is not a single value.');
  }

  function writeParameters(params) {
    if (Array.isArray(params)) return Array.from(params, (value, at) => writeParameter('p' + (at + 1), value));
    if (typeof params !== 'object') throw new TypeError('Pass the parameters as an object, such as { id: 7 }.');
    return Object.entries(params).map(([name, value]) => writeParameter(name, value));
  }`;

const LOG = `
  let linesLogged = 0;

  function printable(value) {
    if (value instanceof Uint8Array) return '0x' + toHex(value.subarray(0, ${MAX_LINE_LENGTH})).toUpperCase();
    if (value instanceof Map || value instanceof Set) return [...value];
    return typeof value === 'bigint' || value instanceof Error ? String(value) : value;
  }

  function show(value) {
    const shown = printable(value);
    return typeof shown === 'object' ? JSON.stringify(shown, (_, part) => printable(part)) : String(shown);
  }

  // It sends one line and one character more than the app keeps, which tells the app that there was more.
  self.log = console.log = (...values) => {
    if (linesLogged++ > ${MAX_LOG_LINES}) return;
    send({ kind: 'log', text: values.map(show).join(' ').slice(0, ${MAX_LINE_LENGTH + 1}) });
  };`;

const QUERIES = `
  // Only the first is with the app, so a loop that awaits nothing cannot flood it.
  const waiting = [];

  self.db = {
    query: (sql, params) => new Promise((resolve, reject) => {
      if (typeof sql !== 'string') throw new TypeError('db.query takes the SQL as a string.');
      const request = { kind: 'query', sql, parameters: writeParameters(params ?? {}) };
      // The error is made here, while the stack still names the script's line.
      waiting.push({ request, resolve, reject, error: new Error(), resultSets: [] });
      if (waiting.length === 1) send(request);
      if (waiting.length === ${MAX_WAITING_QUERIES + 1}) fail(new Error('Too many queries are waiting. Use await.'));
    }),
  };

  function sendNextQuery() {
    waiting.shift();
    if (waiting.length > 0) send(waiting[0].request);
    else finishWhenIdle();
  }

  const HANDLERS = {
    columns(query, columns) {
      query.columns = columns;
      query.resultSets.push([]);
    },
    rows({ columns: { names, types }, resultSets }, { rows }) {
      const toObject = (row) => Object.fromEntries(row.map((cell, at) => [names[at], readCell(cell, types[at])]));
      for (const row of rows) resultSets[resultSets.length - 1].push(toObject(row));
    },
    answered({ resolve, resultSets }) {
      resolve(Object.defineProperty(resultSets[0] ?? [], 'resultSets', { value: resultSets }));
      sendNextQuery();
    },
    refused({ reject, error }, { message, number }) {
      reject(Object.assign(error, { message, number }));
      afterUncaughtErrors(sendNextQuery);
    },
  };

  addEventListener('message', ({ data }) => HANDLERS[data.kind](waiting[0], data));`;

/** A function that takes the script as an async function, and runs it with `db` and `log` as globals. */
export const WORKER_RUNTIME = `(script) => {
  const send = postMessage.bind(self);
  self.postMessage = undefined;
  let hasReturned = false;

  const fail = (error) => send({ kind: 'failed', message: show(error), stack: String(error?.stack) });
  // A rejection that nothing catches is reported in a task of its own, which has to come first.
  const afterUncaughtErrors = (next) => setTimeout(next, 10);

  function finishWhenIdle() {
    if (hasReturned) afterUncaughtErrors(() => waiting.length === 0 && send({ kind: 'finished' }));
  }
  ${VALUES}
  ${LOG}
  ${QUERIES}

  addEventListener('unhandledrejection', (event) => {
    event.preventDefault();
    fail(event.reason);
  });
  script().then(() => {
    hasReturned = true;
    finishWhenIdle();
  }, fail);
}`;
