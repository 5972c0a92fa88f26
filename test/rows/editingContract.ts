import { DEFAULT } from '@core/services/rows/row';
import { rowsOf } from '@test/support/tds/events';
import { changesOf, type ItExceptOn, type Tables } from './tables';

/** Which rows a change may touch, on any server. */
export function describeEditing({ create, workspace }: Tables, itExceptOn: ItExceptOn = () => it) {
  const pair = () => create('id int PRIMARY KEY, n int', '(1, 0), (2, 0)');
  const onSharedSession = async (sql: string) =>
    rowsOf(await workspace().services.links.client(workspace().connectionId, 'browse'), sql);

  describe('an edit', () => {
    it.each([
      ['bigint PRIMARY KEY', '9007199254740992', '9007199254740993'],
      ['float PRIMARY KEY', '0.3e0', '0.30000000000000004e0'],
      ['real PRIMARY KEY', '0.1', '0.7'],
      ['decimal(38,19) PRIMARY KEY', '1.0000000000000000001', '1.0000000000000000002'],
      ['varbinary(4) PRIMARY KEY', '0x01', '0x0102'],
      ['varchar(9) PRIMARY KEY', "N'cafe'", "N'café'"],
      ['varchar(9) PRIMARY KEY', "'0x01'", "'0x02'"],
      ['char(4) PRIMARY KEY', "'a'", "'b'"],
      ['datetime2(6) PRIMARY KEY', "'2026-03-08 02:30:00.765431'", "'2026-03-08 02:30:00.765432'"],
    ])('by a key of %s tells %s from %s', async (type, first, second) => {
      const { update, cells } = await create(`id ${type}, n int`, `(${first}, 0), (${second}, 0)`);
      await update(1, { n: '7' });
      expect((await cells()).map(([, n]) => n)).toEqual(['0', '7']);
    });

    it('by a composite key changes one row', async () => {
      const { update, cells } = await create('a int, b int, n int, PRIMARY KEY (a, b)', '(40, 1, 0), (40, 2, 0)');
      await update(1, { n: '7' });
      expect((await cells()).map(([, , n]) => n)).toEqual(['0', '7']);
    });

    it('finds the row whose unique key is NULL', async () => {
      const { update } = await create('id int NULL UNIQUE, n int', '(NULL, 0)');
      expect(await update(0, { n: '7' })).toEqual([null, '7']);
    });

    it('of the key gives a row that can be edited again', async () => {
      const { rows, table, refs } = await pair();
      const moved = await rows.update(table, refs[0], changesOf({ id: '9' }));
      expect(moved && (await rows.update(table, moved.ref, changesOf({ n: '7' })))?.cells).toEqual(['9', '7']);
    });

    it('leaves the columns that it does not name as others changed them', async () => {
      const { update, run, quoted } = await create('id int PRIMARY KEY, a int, b int', '(1, 0, 0)');
      await run(`UPDATE ${quoted} SET b = 5`);
      expect(await update(0, { a: '7' })).toEqual(['1', '7', '5']);
    });

    it('leaves a large value whole that was loaded as its start', async () => {
      const long = 'x'.repeat(2000);
      const { update, run, quoted } = await create('id int PRIMARY KEY, n int, v varchar(max)', `(1, 0, '${long}')`);
      await update(0, { n: '7' });
      expect(await run(`SELECT v FROM ${quoted}`)).toEqual([[long]]);
    });

    itExceptOn({ Babelfish: 'cannot read ]] in a name' })('works under awkward names', async () => {
      const { update } = await create("[it's] int PRIMARY KEY, [a]]. b] int", '(1, 0)', 'Q1.Plan]b');
      expect(await update(0, { 'a]. b': '7' })).toEqual(['1', '7']);
    });

    it('of a row that was deleted meanwhile is reported', async () => {
      const { update, run, quoted } = await pair();
      await run(`DELETE FROM ${quoted} WHERE id = 1`);
      await expect(update(0, { n: '7' })).rejects.toThrow('affected 0 rows');
    });

    it('that breaks a constraint gives the server’s message', async () => {
      const { update } = await pair();
      await expect(update(0, { id: '2' })).rejects.toThrow(/duplicate key/);
    });

    it('is refused in a table without a key', async () => {
      const { update } = await create('n int', '(0)');
      await expect(update(0, { n: '7' })).rejects.toThrow('no key tells them apart');
    });

    it('that fails leaves no transaction on the shared session', async () => {
      await expect((await pair()).update(0, { id: '2' })).rejects.toThrow();
      expect(await onSharedSession('SELECT @@TRANCOUNT')).toEqual([['0']]);
    });

    itExceptOn({ Babelfish: 'keeps LOCK_TIMEOUT after sp_executesql' })('leaves no option set', async () => {
      await (await pair()).update(0, { n: '7' });
      expect(await onSharedSession('SELECT @@LOCK_TIMEOUT')).toEqual([['-1']]);
    });
  });

  it.each(['update', 'remove'])('rolls back the %s of a key that matches two rows', async (action) => {
    const { rows, table, cells, run, quoted } = await create('id int, n int', '(1, 0), (1, 0)');
    const outdated = { ...table, readOnly: undefined, key: ['id'] };
    const { ref } = (await rows.readPage(outdated)).rows[0];
    const before = await cells();
    const change = action === 'update' ? rows.update(outdated, ref, changesOf({ n: '7' })) : rows.remove(outdated, ref);
    await expect(change).rejects.toThrow('affected 2 rows instead of one, so it was rolled back');
    expect(await run(`SELECT id, n FROM ${quoted}`)).toEqual(before);
  });

  it('deletes one row', async () => {
    const { rows, table, refs, run, quoted } = await pair();
    await rows.remove(table, refs[0]);
    expect(await run(`SELECT id FROM ${quoted}`)).toEqual([['2']]);
  });

  describe('a new row', () => {
    const generated = 'id int IDENTITY PRIMARY KEY, qty int DEFAULT 5, twice AS qty * 2';

    it('comes back with what the server made', async () => {
      const { insert } = await create(generated);
      await insert({ qty: '1' });
      expect(await insert({ qty: '4' })).toEqual(['2', '4', '8']);
    });

    it('can be all defaults', async () => {
      const { insert } = await create(generated);
      expect(await insert({ qty: DEFAULT })).toEqual(['1', '5', '10']);
    });

    it('comes back by the key that was typed', async () => {
      const { insert } = await create('a varchar(4), b int, PRIMARY KEY (a, b)', "('x', 1)");
      expect(await insert({ a: 'x', b: ' 02' })).toEqual(['x', '2']);
    });
  });
}
