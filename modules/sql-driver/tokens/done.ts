import type { ByteReader } from '../bytes/byteReader';

// DONE, DONEPROC and DONEINPROC, [MS-TDS] 2.2.7.6 to 2.2.7.8

const DONE_MORE = 0x01;
const DONE_ERROR = 0x02;
const DONE_COUNT = 0x10;
const DONE_ATTN = 0x20;
const DONE_SRVERROR = 0x100;
const COMMAND_SELECT = 0xc1;

export interface Done {
  kind: 'done';
  endsReply: boolean;
  failed: boolean;
  acknowledgesAttention: boolean;
  isSelect: boolean;
  rowCount?: number;
}

export function readDone(input: ByteReader, isInProcedure: boolean): Done {
  const status = input.uint16();
  const command = input.uint16();
  const rowCount = Number(input.uint64());
  return {
    kind: 'done',
    endsReply: !isInProcedure && (status & DONE_MORE) === 0,
    failed: (status & (DONE_ERROR | DONE_SRVERROR)) !== 0,
    acknowledgesAttention: (status & DONE_ATTN) !== 0,
    isSelect: command === COMMAND_SELECT,
    rowCount: status & DONE_COUNT ? rowCount : undefined,
  };
}
