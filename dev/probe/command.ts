export interface Command {
  /** The names of its arguments, for the usage line. */
  parameters: string[];
  /** Resolves with the JSON document to print. */
  run(...args: string[]): Promise<unknown>;
}
