import type { Token } from '../tsql/tokens';
import { FLOAT, INT, varyingType } from '../values/types';
import { bound, constant, type Typed } from './typed';

const LARGEST_INT = 2 ** 31 - 1;

export function literalOf({ kind, text, value }: Token): Typed | undefined {
  if (kind === 'string') return constant(value, varyingType(/^N/i.test(text) ? 'nvarchar' : 'varchar', value.length));
  if (kind === 'number') return numberLiteral(text);
  if (kind !== 'binary') return undefined;
  const bytes = Buffer.from(text.replace(/0x/i, text.length % 2 ? '0' : ''), 'hex');
  return bound(bytes, varyingType('varbinary', bytes.length));
}

function numberLiteral(text: string): Typed {
  if (/e/i.test(text)) return constant(text, FLOAT);
  if (!text.includes('.') && Number(text) <= LARGEST_INT) return { sql: text, type: INT };
  const [whole, fraction = ''] = text.replace(/^0+/, '').split('.');
  return constant(text, { name: 'numeric', precision: (whole + fraction).length || 1, scale: fraction.length });
}
