import { CulvertError } from '@core/ports/errors';

/** Words whatever a reader threw, unless it is worded already. */
export function asDamage(fileName: string, cause?: unknown): CulvertError {
  if (cause instanceof CulvertError) return cause;
  return new CulvertError('damaged', `${fileName} is damaged and cannot be read.`, {
    hint: 'Copy it to the phone again, or repair it in the program that made it.',
    cause,
  });
}

export function unsupportedFile(problem: string, hint: string): CulvertError {
  return new CulvertError('unsupported', problem, { hint });
}
