import { NotSentError } from '@core/services/links/linkErrors';
import { OutcomeUnknownError } from '@core/services/rows/rowErrors';
import { setUpSamplePhone } from '@test/formats/samplePhone';
import { csvOf, intoTable, readingOf } from '@test/support/importing';
import { saveChart, valuesOf } from '@test/support/saveChart';
import { rowsIn, rowsOf } from '@test/support/tds/events';
import fc from 'fast-check';

const openPhone = setUpSamplePhone();

/** The link is cut at this many more writes and reads, and the bytes of that one are lost. */
let fuse = 0;
let phone: Awaited<ReturnType<typeof openPhone>>;

function withFuse(socket) {
  const burn = () => --fuse === 0 && socket.close();
  return {
    close: () => socket.close(),
    write(bytes) {
      burn();
      return socket.write(bytes);
    },
    async read() {
      const bytes = await socket.read();
      burn();
      return fuse === 0 ? socket.read() : bytes;
    },
  };
}

/** Runs `work` with the link cut at its first step, then at its second, and so on until it gets through. */
async function cutAtEveryStep(id: string, work: (step: number) => Promise<unknown>) {
  const outcomes = [];
  for (let step = 1, wasCut = true; wasCut; step++) {
    await phone.links.connect(id);
    fuse = step;
    outcomes.push(await work(step).catch((error) => error));
    wasCut = fuse <= 0;
    fuse = -1;
    phone.links.disconnect(id);
  }
  expect(outcomes.length).toBeGreaterThan(2);
  return outcomes;
}

const run = async (id, sql) => rowsOf(await phone.links.client(id, 'browse'), sql);

async function createTable(id, name) {
  await run(id, `CREATE TABLE dbo.${name} (Id int IDENTITY PRIMARY KEY, Step int)`);
  return { ...(await phone.catalog.describe(id, { schema: 'dbo', name })), connectionId: id };
}

async function countsByStep({ connectionId, name }) {
  const rows = await run(connectionId, `SELECT Step, COUNT(*) FROM dbo.${name} GROUP BY Step`);
  return (index) => Number(rows.find(([step]) => Number(step) === index + 1)?.[1] ?? 0);
}

beforeEach(async () => {
  phone = await openPhone({}, withFuse);
});

describe.each(['direct', 'tunnelled'])('on a %s connection', (id) => {
  it('adds a row at most once wherever the link is cut, and says when it cannot know', async () => {
    const table = await createTable(id, `Edited_${id}`);

    const outcomes = await cutAtEveryStep(id, (step) =>
      phone.rows.insert(table, [{ column: 'Step', value: `${step}` }]),
    );

    const countAt = await countsByStep(table);
    for (const [index, outcome] of outcomes.entries()) {
      if (outcome instanceof OutcomeUnknownError) expect(countAt(index)).toBeLessThanOrEqual(1);
      else if (outcome instanceof NotSentError) expect(countAt(index)).toBe(0);
      else expect([outcome.cells[1], countAt(index)]).toEqual([`${index + 1}`, 1]);
    }
  });

  it('shares a whole export or leaves no file, wherever the link is cut', async () => {
    const sql = 'SELECT TOP 1000 OrderId, Status FROM dbo.Orders';

    const outcomes = await cutAtEveryStep(id, () => phone.exports.shareQuery(id, 'Orders', sql, { format: 'csv' }));

    const { shared, leftOver } = phone.ports.files;
    const lines = shared.map(({ bytes }) => Buffer.from(bytes).toString().trim().split('\n').length);
    const successes = outcomes.filter((outcome) => !(outcome instanceof Error));
    expect({ lines, leftOver }).toEqual({ lines: successes.map(() => 1001), leftOver: 0 });
  });

  it('keeps a chart’s last good data, wherever its refresh is cut', async () => {
    const chart = await saveChart(phone, id, 'SELECT COUNT(*) AS n FROM retail.Stock GROUP BY StoreId');
    await phone.charts.refresh(chart.id);

    const charts = await cutAtEveryStep(id, () =>
      phone.charts.refresh(chart.id).then(() => phone.charts.get(chart.id)),
    );

    expect(charts.map(valuesOf)).toEqual(charts.map(() => ['24', '24', '24', '24', '24']));
    expect([charts[0].failure?.needsUser, charts.at(-1).failure]).toEqual([false, undefined]);
  });

  it('never takes a cut sign-in for a refused one', async () => {
    const outcomes = await cutAtEveryStep(id, () => {
      phone.links.disconnect(id);
      return phone.links.open(id, { unattended: true });
    });

    expect(outcomes.filter(({ code }) => ['signInRefused', 'needsUser'].includes(code))).toEqual([]);
  });
});

describe('through a tunnel', () => {
  const id = 'tunnelled';

  it('reports the rows that an import left in the table, wherever the link is cut', async () => {
    const table = await createTable(id, 'Imported');

    const reports = await cutAtEveryStep(id, async (step) =>
      phone.imports.run(id, intoTable(await readingOf(csvOf('Step', 520, () => step)), table)),
    );

    const countAt = await countsByStep(table);
    expect(reports).toContainEqual(expect.objectContaining({ inserted: 500, notTried: 20 }));
    for (const [index, { inserted = 0, unknown }] of reports.entries()) {
      expect([inserted, inserted + (unknown?.rows.length ?? 0)]).toContain(countAt(index));
    }
  });

  it('gives each of 1,000 queries its own rows or a cancel, whenever the cancels come', async () => {
    const session = await phone.links.open(id);
    const moments = fc.constantFrom('never', 'never', 'atOnce', 'nextTurn', 'columns', 'rows', 'rowCount');
    const plans = fc.sample(fc.record({ size: fc.constantFrom(1, 5, 120), cancelAt: moments }), {
      seed: 7,
      numRuns: 1000,
    });
    const waiting = [...plans.entries()];
    const endings = [];

    async function send([number, { size, cancelAt }]) {
      const stop = new AbortController();
      const events = [];
      const onEvent = (event) => {
        events.push(event);
        if (event.kind === cancelAt) stop.abort();
      };
      const sql = `SELECT TOP ${size} ${number}, N'${'wide'.repeat(10)}' FROM retail.Stock`;
      const running = session.query(sql, { onEvent, signal: stop.signal });
      if (cancelAt === 'atOnce') stop.abort();
      if (cancelAt === 'nextTurn') setImmediate(() => stop.abort());
      const error = await running.catch((failure) => failure);

      const rows = rowsIn(events);
      if (rows.some(([owner]) => owner !== `${number}`)) return `${number} got another’s rows`;
      if (error) return stop.signal.aborted ? error.code : `${number} failed: ${error.message}`;
      return rows.length === size ? 'whole' : `${number} is short`;
    }

    async function sendInTurn() {
      while (waiting.length > 0) endings.push(await send(waiting.shift()));
    }
    await Promise.all([sendInTurn(), sendInTurn()]);

    expect([endings.length, new Set(endings)]).toEqual([1000, new Set(['whole', 'cancelled'])]);
  });
});
