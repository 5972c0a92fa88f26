import { StagedError } from '@core/ports/errors';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import { FakeSqlClient } from '@test/fakes/FakeSqlClient';
import { NotSentError, noNetwork } from '../links/linkErrors';
import { fitToColumn, MAX_VALUE_BYTES } from './columnValue';
import { RowService } from './RowService';
import { OutcomeUnknownError } from './rowErrors';
import { checkFilter } from './statements/filter';
import { orderBy } from './statements/order';
import { selectPage } from './statements/reads';
import { updateRow } from './statements/writes';

const column = (name, type, traits = {}) => ({ name, type: parseSqlType(type), declaredType: type, ...traits });
const tableOf = (...columns) => ({ schema: 'dbo', name: 't', key: ['id'], columns });
const tableWith = (type, traits?) => tableOf(column('id', 'int'), column('v', type, traits));
const ref = { key: [{ name: 'id', value: '1' }], variants: [] };

function serviceOn(answer?) {
  const client = Object.assign(new FakeSqlClient(answer), { isOpen: true });
  const rows = new RowService({ links: { client: async () => client } });
  const update = (table, value, row = ref) => rows.update(table, row, [{ column: 'v', value }]);
  return { rows, update, sent: client.requests };
}

it.each([
  ['nvarchar(3)', {}, 'abc ', 'too long'],
  ['decimal(5,2)', {}, '1.005', 'after the point'],
  ['tinyint', {}, '256', 'from 0 to 255'],
  ['int', {}, '', 'Enter a number'],
  ['datetime', {}, '2026-04-03 10:00:00.001', 'rounded'],
  ['varchar(9)', { codePage: 1252 }, 'Łódź', 'code page 1252'],
  ['varchar(5)', { codePage: 65001 }, '東京', 'takes 6 bytes'],
  ['varchar(3)', { codePage: 932 }, '東京', 'takes 4 bytes'],
  ['binary(4)', {}, '0x01', 'padded'],
  ['varbinary(4)', {}, '0x123', 'two hex digits'],
  ['hierarchyid', {}, '2/5', 'Enter a path'],
  ['int', { isNullable: false }, null, 'cannot be NULL'],
  ['int', { generated: 'identity' }, '1', 'The server sets'],
  ['int', { generated: 'computed' }, '1', 'The server sets'],
  ['binary(8)', { generated: 'rowversion' }, '0x0000000000000001', 'The server sets'],
  ['datetime2', { generated: 'period' }, '2026-04-03', 'The server sets'],
])('refuses for %s %j the value %p, and sends nothing', async (type, traits, value, problem) => {
  const { update, sent } = serviceOn();
  const refusal = { column: 'v', message: expect.stringContaining(problem) };
  await expect(update(tableWith(type, traits), value)).rejects.toMatchObject(refusal);
  expect(sent).toEqual([]);
});

it('refuses a blob of one byte over 50 MB', () => {
  expect(() => fitToColumn(column('v', 'image'), new Uint8Array(MAX_VALUE_BYTES + 1))).toThrow('limit of 50 MB');
});

it('takes a hierarchyid by its path', () => {
  expect(fitToColumn(column('v', 'hierarchyid'), '/1/')).toEqual(Uint8Array.of(0x58));
});

it('refuses text that a sql_variant’s base type cannot hold', async () => {
  const holdingInt = { ...ref, variants: [column('v', 'int')] };
  await expect(serviceOn().update(tableWith('sql_variant'), '1.5', holdingInt)).rejects.toThrow('whole number');
});

it('offers no choices from a masked key', async () => {
  const choices = serviceOn().rows.readChoices(tableWith('int', { isMasked: true }), { referencedColumns: ['v'] });
  await expect(choices).rejects.toThrow('is masked');
});

it('refuses a row that was read under another key', async () => {
  await expect(serviceOn().update({ ...tableWith('int'), key: ['v'] }, '7')).rejects.toThrow('rows have changed');
});

it.each([
  ['int', 'eq', 'abc', 'Enter a number'],
  ['float', 'like', '1%', 'LIKE cannot be used on float'],
  ['geography', 'eq', '0x00', '= cannot be used on geography'],
])('says why %s cannot be filtered by %s %s', (type, op, value, problem) => {
  expect(checkFilter(tableWith(type), { column: 'v', op, value })).toContain(problem);
});

describe('a statement', () => {
  it('converts the value of a varchar key and not its column, so that the server can seek', () => {
    const key = column('id', 'varchar(9)', { codePage: 1253, collation: 'Greek_CS_AS' });
    const { sql } = updateRow(tableOf(key, column('v', 'int')), ref, [{ column: 'v', value: '7' }]);
    expect(sql).toContain('WHERE [id] = CAST(@p1 COLLATE Greek_CS_AS AS varchar(9))');
  });

  it.each(['json', 'vector'])('casts a %s column before it takes its start', (declaredType) => {
    const { sql } = selectPage(tableWith('nvarchar(max)', { declaredType }), {}, 0);
    expect(sql).toContain('SUBSTRING(CAST([v] AS nvarchar(max)), 1, 512)');
  });

  it('leaves out hidden period columns', () => {
    const period = column('t0', 'datetime2', { generated: 'period', isHidden: true });
    const { sql } = updateRow(tableOf(column('id', 'int'), period), ref, [{ column: 'id', value: '7' }]);
    expect(sql).not.toContain('t0');
  });

  it('orders a wide table without a key by no more than the server can sort', () => {
    const columns = Array.from({ length: 40 }, (_, index) => column(`c${index}`, 'nvarchar(250)'));
    expect(orderBy({ columns }).split(',')).toHaveLength(16);
  });
});

describe('a change that gets no answer', () => {
  const failingWith = (error) => serviceOn(() => Promise.reject(error));

  it.each(['linkLost', 'protocol', 'cancelled'])(
    'has an unknown outcome after %s, and is not sent again',
    async (code) => {
      const { update, sent } = failingWith(new StagedError('query', code, 'No answer.'));
      await expect(update(tableWith('int'), '7')).rejects.toThrow(OutcomeUnknownError);
      expect(sent).toHaveLength(1);
    },
  );

  it.each([new NotSentError(), noNetwork()].map((error) => ({ error, code: error.code })))(
    'has failed for sure when it was not sent ($code)',
    async ({ error }) => {
      await expect(failingWith(error).update(tableWith('int'), '7')).rejects.toBe(error);
    },
  );
});

it('names the cause when a page gives up waiting for a lock', async () => {
  const { rows } = serviceOn(() => [{ kind: 'message', message: { kind: 'error', number: 1222, text: '' } }]);
  await expect(rows.readPage(tableWith('int'))).rejects.toThrow('Another session holds a lock');
});
