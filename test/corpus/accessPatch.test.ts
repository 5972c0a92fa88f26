import { readFileSync } from 'node:fs';
import { corpusPath } from '@test/support/corpus';
import MdbReader from 'mdb-reader';

/** Where the one row of fixedNumericTestV2000.mdb says how many columns it has. */
const COLUMN_COUNT_OFFSET = 118_650;

const bytesOf = (file) => readFileSync(corpusPath('access', file));
const valuesOf = (bytes, table, column) =>
  new MdbReader(bytes)
    .getTable(table)
    .getData({ columns: [column] })
    .map((row) => row[column]);

afterEach(() => jest.restoreAllMocks());

it('reads NULL from a column that was added after the row was written', () => {
  const bytes = bytesOf('fixedNumericTestV2000.mdb');
  bytes[COLUMN_COUNT_OFFSET]--;
  expect(valuesOf(bytes, 'test', 'col7')).toEqual([null]);
});

it('reads the same extended dates in a time zone where it is still the year before', () => {
  const read = () => valuesOf(bytesOf('extDateTestV2019.accdb'), 'Table1', 'DateExt');
  const dates = read();
  jest.spyOn(Date.prototype, 'getFullYear').mockImplementation(function () {
    return this.getUTCFullYear() - 1;
  });
  expect(read()).toEqual(dates);
});

it('reads an OLE value of several pages where, as on Hermes, a Buffer’s subarray is no Buffer', () => {
  const read = () =>
    valuesOf(bytesOf('test2V2000.mdb'), 'MSP_PROJECTS', 'RESERVED_BINARY_DATA').map((value) => [...value]);
  const values = read();
  jest.spyOn(Buffer.prototype, 'slice').mockImplementation(Buffer.prototype.subarray);
  jest.spyOn(Buffer.prototype, 'subarray').mockImplementation(function (start, end) {
    return new Uint8Array(this.slice(start, end));
  });
  expect(read()).toEqual(values);
});
