import { CulvertError } from '../errors';

/** Stops at a value that does not fit its type. The sentence never repeats the value, which may be a secret. */
export function refuse(problem: string): never {
  throw new CulvertError('invalid', problem);
}
