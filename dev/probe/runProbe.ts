import { atStage, CulvertError } from '@core/ports/errors';
import { chart } from './chart';
import type { Command } from './command';
import { exportFile } from './exportFile';
import { query } from './query';
import { read } from './read';

const COMMANDS = new Map<string, Command>([
  ['query', query],
  ['export', exportFile],
  ['read', read],
  ['chart', chart],
]);

/** Drives the app's own services without a screen, to reproduce a report or try a server. */
export async function runProbe([name, ...args]: string[]): Promise<{ document: unknown; exitCode: number }> {
  try {
    const command = COMMANDS.get(name);
    if (command?.parameters.length !== args.length) throw new CulvertError('invalid', usage());
    return { document: await command.run(...args), exitCode: 0 };
  } catch (error) {
    const { stage, message, hint } = atStage('validate', error);
    return { document: { error: { stage, message: hint ? `${message} ${hint}` : message } }, exitCode: 1 };
  }
}

function usage(): string {
  const calls = [...COMMANDS].map(([name, { parameters }]) => [name, ...parameters].join(' '));
  return `Usage: npm run -s probe -- ${calls.join(' | ')}`;
}
