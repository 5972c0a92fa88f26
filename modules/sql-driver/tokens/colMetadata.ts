import type { ByteReader } from '../bytes/byteReader';
import { malformed } from '../errors';
import type { TypeInfo } from '../types/dataType';
import { readTypeInfo } from '../types/typeInfo';

// [MS-TDS] 2.2.7.4

const NO_METADATA = 0xffff;
const TYPES_WITH_TABLE_NAME = ['text', 'ntext', 'image'];

export interface Column extends TypeInfo {
  name: string;
}

/** A type as COLMETADATA and RETURNVALUE describe it. */
export function readDescribedType(input: ByteReader): TypeInfo {
  input.uint32(); // UserType
  input.uint16(); // Flags
  return readTypeInfo(input);
}

function readColumn(input: ByteReader): Column {
  const { type, read } = readDescribedType(input);
  if (TYPES_WITH_TABLE_NAME.includes(type.name)) {
    for (let parts = input.uint8(); parts > 0; parts--) input.usVarchar();
  }
  return { name: input.bVarchar(), type, read };
}

export function readColMetadata(input: ByteReader): Column[] {
  const count = input.uint16();
  if (count === NO_METADATA) throw malformed('a result set does not describe its columns');
  return Array.from({ length: count }, () => readColumn(input));
}
