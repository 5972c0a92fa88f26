import type { SqlEvent } from '@core/ports/sqlClient';
import type { ByteReader } from '../bytes/byteReader';
import type { StreamReader } from '../bytes/streamReader';
import { type Column, readDescribedType } from './colMetadata';

function readParameter(input: ByteReader): Column {
  input.uint16(); // ParamOrdinal
  const name = input.bVarchar();
  input.uint8(); // Status
  return { name, ...readDescribedType(input) };
}

/** Reads output parameters ([MS-TDS] 2.2.7.19). It keeps a parameter's description while its value is arriving. */
export class ReturnValueReader {
  private parameter?: Column;

  read(input: StreamReader): SqlEvent {
    this.parameter ??= readParameter(input);
    input.checkpoint = input.position;
    const { name, type, read } = this.parameter;
    const value = read(input);
    this.parameter = undefined;
    return { kind: 'output', name, type, value };
  }
}
