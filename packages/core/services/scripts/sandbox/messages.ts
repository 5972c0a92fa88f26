import type { SqlTypeName } from '@core/ports/sqlType';
import { z } from 'zod';

/** What the view that hosts the sandbox page takes. Messages are JSON both ways. */
export interface SandboxProps {
  onMessage(message: string, reply: (message: string) => void): void;
  /** The system ended the page's process. */
  onCrash(): void;
}

const parameterSchema = z.object({
  name: z.string(),
  kind: z.enum(['null', 'string', 'number', 'bigint', 'boolean', 'date', 'bytes']),
  /** Bytes are in hex. */
  text: z.string(),
  /** The SQL type, where the script named one. */
  declaredType: z.string().optional(),
});

export type ScriptParameter = z.infer<typeof parameterSchema>;

const fromSandboxSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ready') }),
  z.object({ kind: z.literal('log'), text: z.string() }),
  z.object({ kind: z.literal('query'), sql: z.string(), parameters: z.array(parameterSchema) }),
  z.object({ kind: z.literal('finished') }),
  z.object({ kind: z.literal('failed'), message: z.string(), line: z.number().optional() }),
]);

export type FromSandbox = z.infer<typeof fromSandboxSchema>;

/** The script shares its worker with the code that writes these, so none is taken on trust. */
export function readMessage(message: string): FromSandbox {
  try {
    return fromSandboxSchema.parse(JSON.parse(message));
  } catch {
    return { kind: 'failed', message: 'The script sent the app something that it cannot read.' };
  }
}

/** Rows cross as they arrive, so the app never holds a whole result. The script gets them at `answered`. */
export type ToSandbox =
  | { kind: 'start'; code: string }
  | { kind: 'stop' }
  | { kind: 'columns'; names: string[]; types: SqlTypeName[] }
  | { kind: 'rows'; rows: (string | { hex: string } | null)[][] }
  | { kind: 'answered' }
  | { kind: 'refused'; message: string; number?: number };
