import { formatSqlType, type SqlType, type SqlTypeName } from '@core/ports/sqlType';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import { refuse } from '@core/ports/values/refuse';
import { precisionOf, scaleOf } from '@core/ports/values/typeSizes';

function checked(type: SqlType): SqlType {
  const declaration = formatSqlType(type);
  return parseSqlType(declaration) ?? refuse(`SQL Server has no type ${declaration}.`);
}

function sizedOrMax({ name, length }: SqlType, maxName: SqlTypeName): SqlType {
  return typeof length === 'number' ? checked({ name, length }) : { name: maxName, length: 'max' };
}

/**
 * The type that a parameter is declared and sent as, with just the sizes that T-SQL takes for it. Types that no
 * variable can have go as the (max) type that the server converts to them.
 */
export function parameterType(type: SqlType): SqlType {
  const { name } = type;
  switch (name) {
    case 'char':
    case 'varchar':
      return sizedOrMax(type, 'varchar');
    case 'nchar':
    case 'nvarchar':
      return sizedOrMax(type, 'nvarchar');
    case 'binary':
    case 'varbinary':
      return sizedOrMax(type, 'varbinary');
    case 'text':
      return { name: 'varchar', length: 'max' };
    case 'ntext':
      return { name: 'nvarchar', length: 'max' };
    case 'image':
    case 'udt':
      return { name: 'varbinary', length: 'max' };
    case 'decimal':
    case 'numeric':
      return checked({ name, precision: precisionOf(type), scale: scaleOf(type) });
    case 'time':
    case 'datetime2':
    case 'datetimeoffset':
      return checked({ name, scale: scaleOf(type) });
    default:
      return { name };
  }
}
