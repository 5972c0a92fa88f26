import { familyOf, formatSqlType, isSqlTypeName, type SqlType } from '@core/ports/sqlType';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import { isUnicode } from '@core/ports/values/typeSizes';
import { readShape } from './columnShape';
import type { Fields } from './readRecords';
import type { Generation, TableColumn } from './tableDescription';

const MAX_LENGTH = -1;
/** The catalog's name for rowversion. */
const TIMESTAMP = 'timestamp';

export function readColumn(fields: Fields): TableColumn {
  const type = readType(fields);
  return {
    name: fields.text('name'),
    type,
    declaredType: readDeclaredType(fields),
    shape: readShape(fields),
    isNullable: fields.flag('is_nullable'),
    hasDefault: fields.number('default_object_id') !== 0,
    default: fields.optionalText('default_definition'),
    collation: fields.optionalText('collation_name'),
    codePage: hasCodePage(type) ? fields.optionalNumber('code_page') : undefined,
    generated: readGeneration(fields),
    isHidden: fields.flag('is_hidden'),
    isMasked: fields.flag('is_masked'),
  };
}

export function hasCodePage(type: SqlType): boolean {
  return familyOf(type) === 'text' && !isUnicode(type);
}

export function readDeclaredType(fields: Fields): string {
  const alias = fields.optionalText('user_type');
  if (alias !== undefined) return alias;
  const type = readType(fields);
  const name = fields.optionalText('system_type') ?? type.name;
  if (name === TIMESTAMP) return 'rowversion';
  return name === type.name ? formatSqlType(type) : name;
}

function readGeneration(fields: Fields): Generation | undefined {
  if (fields.flag('is_identity')) return 'identity';
  if (fields.flag('is_computed') || fields.flag('is_column_set')) return 'computed';
  if (fields.optionalText('system_type') === TIMESTAMP) return 'rowversion';
  return fields.number('generated_always_type') === 0 ? undefined : 'period';
}

export function readType(fields: Fields): SqlType {
  const name = fields.optionalText('system_type') ?? 'udt';
  // Types that are newer than TDS 7.4, such as json and vector, travel as text.
  if (!isSqlTypeName(name)) return parseSqlType(name) ?? { name: 'nvarchar', length: 'max' };

  const bytes = fields.number('max_length');
  switch (name) {
    case 'char':
    case 'varchar':
    case 'binary':
    case 'varbinary':
      return { name, length: bytes === MAX_LENGTH ? 'max' : bytes };
    case 'nchar':
    case 'nvarchar':
      return { name, length: bytes === MAX_LENGTH ? 'max' : bytes / 2 };
    case 'decimal':
    case 'numeric':
      return { name, precision: fields.number('precision'), scale: fields.number('scale') };
    case 'time':
    case 'datetime2':
    case 'datetimeoffset':
      return { name, scale: fields.number('scale') };
    default:
      return { name };
  }
}
