import { parseSqlType } from './parseSqlType';

it.each([
  ['int', { name: 'int' }],
  [' DECIMAL ( 19, 4 ) ', { name: 'decimal', precision: 19, scale: 4 }],
  ['numeric', { name: 'numeric', precision: 18, scale: 0 }],
  ['nvarchar(MAX)', { name: 'nvarchar', length: 'max' }],
  ['varchar(8000)', { name: 'varchar', length: 8000 }],
  ['datetime2', { name: 'datetime2', scale: 7 }],
  ['time(0)', { name: 'time', scale: 0 }],
  ['float(24)', { name: 'real' }],
  ['sysname', { name: 'nvarchar', length: 128 }],
  ['rowversion', { name: 'binary', length: 8 }],
])('reads %s', (text, type) => {
  expect(parseSqlType(text)).toEqual(type);
});

it.each([
  '',
  'string',
  'constructor',
  'int(4)',
  'nvarchar(4001)',
  'varchar(0)',
  'char(max)',
  'decimal(39)',
  'decimal(max)',
  'decimal(4,5)',
  'time(8)',
  'time(max)',
  'float(54)',
  'int; DROP TABLE t',
])('finds no type in "%s"', (text) => {
  expect(parseSqlType(text)).toBeUndefined();
});
