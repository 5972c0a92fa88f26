import { readDefaults } from './readDefaults';

it.each([
  ['CREATE PROC p @a int, @b decimal(9, 2) = -1.5 OUTPUT AS SET @a = 1', { '@b': '-1.5' }],
  ["create proc p (@a as nvarchar(9) = N'x, as', @b bit = null) as select @b = 1", { '@a': "N'x, as'", '@b': 'null' }],
  ['/* EXEC p @a = 1 */ CREATE PROC p @a int -- = 2\n AS RETURN', {}],
  ['CREATE PROC p @a money = $5 WITH EXECUTE AS OWNER AS DECLARE @b int = 2', { '@a': '$5' }],
  ['CREATE FUNCTION dbo.Returns(@a int = 3) RETURNS @t TABLE (n int CHECK (n = 1)) BEGIN RETURN END', { '@a': '3' }],
])('reads the defaults of %s', (definition, defaults) => {
  expect(Object.fromEntries(readDefaults(definition))).toEqual(defaults);
});
