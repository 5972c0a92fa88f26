import type { SqlEvent } from '@core/ports/sqlClient';
import type { Done } from './done';
import type { EnvChange } from './envChange';
import type { LoginAck } from './loginAck';

/** [MS-TDS] 2.2.7 */
export const TokenType = {
  RETURNSTATUS: 0x79,
  COLMETADATA: 0x81,
  TABNAME: 0xa4,
  COLINFO: 0xa5,
  ORDER: 0xa9,
  ERROR: 0xaa,
  INFO: 0xab,
  RETURNVALUE: 0xac,
  LOGINACK: 0xad,
  FEATUREEXTACK: 0xae,
  ROW: 0xd1,
  NBCROW: 0xd2,
  ENVCHANGE: 0xe3,
  SESSIONSTATE: 0xe4,
  DONE: 0xfd,
  DONEPROC: 0xfe,
  DONEINPROC: 0xff,
} as const;

/** Most tokens are events for the caller as they stand. The rest are for the driver. */
export type Token = SqlEvent | Done | EnvChange | LoginAck;
