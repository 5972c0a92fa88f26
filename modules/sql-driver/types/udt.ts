import { requireBytes } from '@core/ports/values/strings';
import type { ByteReader } from '../bytes/byteReader';
import { ownBytes } from './binary';
import { DataType, type TypeInfo, type ValueWriter } from './dataType';
import { plpReader, writePlp } from './lengths/plp';

// CLR types, [MS-TDS] 2.2.5.5.2

const SYSTEM_SCHEMA = 'sys';
const SYSTEM_TYPES = ['geometry', 'geography', 'hierarchyid'] as const;

export function readUdtInfo(input: ByteReader): TypeInfo {
  input.uint16(); // greatest size
  input.bVarchar(); // database
  const schema = input.bVarchar();
  const typeName = input.bVarchar();
  input.usVarchar(); // assembly-qualified name
  const name = SYSTEM_TYPES.find((known) => schema === SYSTEM_SCHEMA && known === typeName) ?? 'udt';
  return { type: { name }, read: plpReader(ownBytes) };
}

export const writeSystemUdt: ValueWriter = (out, type, value) => {
  out.uint8(DataType.UDT).bVarchar('').bVarchar('').bVarchar(type.name); // it needs no database or schema
  writePlp(out, value === null ? null : requireBytes(value));
};
