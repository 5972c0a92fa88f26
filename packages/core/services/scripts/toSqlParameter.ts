import type { SqlParameter, SqlValue } from '@core/ports/sqlClient';
import { familyOf, type SqlType } from '@core/ports/sqlType';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import { refuse } from '@core/ports/values/refuse';
import { hexToBytes } from '@noble/hashes/utils.js';
import { LONGEST_NVARCHAR } from '../rows/statements/Parameters';
import type { ScriptParameter } from './sandbox/messages';

const MAX_INT = 2 ** 31 - 1;

/** Types a script's value. The driver then refuses one that its type would not hold exactly. */
export function toSqlParameter(parameter: ScriptParameter): SqlParameter {
  const { kind, text, declaredType } = parameter;
  const name = parameter.name.replace(/^@?/, '@');
  const type = declaredType === undefined ? inferType(parameter) : parseSqlType(declaredType);
  if (!type) return refuse(`${name}: SQL Server has no type ${declaredType}.`);
  if (kind === 'number' && Math.abs(Number(text)) > Number.MAX_SAFE_INTEGER && familyOf(type) !== 'float') {
    refuse(`${name}: A number this large may have lost digits. Pass a BigInt or a string.`);
  }
  return { name, type, value: sqlValueOf(parameter) };
}

function sqlValueOf({ kind, text }: ScriptParameter): SqlValue {
  if (kind === 'null') return null;
  return kind === 'bytes' ? hexToBytes(text) : text;
}

function inferType({ kind, text }: ScriptParameter): SqlType {
  switch (kind) {
    case 'null':
    case 'string':
      return { name: 'nvarchar', length: text.length > LONGEST_NVARCHAR ? 'max' : LONGEST_NVARCHAR };
    case 'number':
      return numberType(text);
    case 'bigint':
      return { name: 'bigint' };
    case 'boolean':
      return { name: 'bit' };
    case 'date':
      return { name: 'datetimeoffset', scale: 3 };
    case 'bytes':
      return { name: 'varbinary', length: 'max' };
  }
}

/** A fraction goes as the decimal that was written, since a float would make sums of money inexact. */
function numberType(text: string): SqlType {
  const [, whole, fraction] = /^-?(\d+)(?:\.(\d+))?$/.exec(text) ?? [];
  if (!whole) return { name: 'float' };
  if (fraction) return { name: 'decimal', precision: whole.length + fraction.length, scale: fraction.length };
  return { name: Number(whole) > MAX_INT ? 'bigint' : 'int' };
}
