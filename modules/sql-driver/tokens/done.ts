import type { ByteReader } from '../bytes/byteReader';

// DONE, DONEPROC and DONEINPROC, [MS-TDS] 2.2.7.6 to 2.2.7.8

const DONE_MORE = 0x01;
const DONE_ERROR = 0x02;
const DONE_COUNT = 0x10;
const DONE_ATTN = 0x20;
const DONE_SRVERROR = 0x100;

/** The specification leaves CurCmd to the server. `catch` is sent as a CATCH block is entered. */
const COMMANDS: Record<number, Done['command']> = { 193: 'select', 224: 'execute', 350: 'catch' };

export interface Done {
  kind: 'done';
  endsReply: boolean;
  failed: boolean;
  acknowledgesAttention: boolean;
  command?: 'select' | 'execute' | 'catch';
  /** False under NOCOUNT, where the server still fills in a SELECT's `rowCount`. */
  isCounted: boolean;
  rowCount: number;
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
    command: COMMANDS[command],
    isCounted: (status & DONE_COUNT) !== 0,
    rowCount,
  };
}
