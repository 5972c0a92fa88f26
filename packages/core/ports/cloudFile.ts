/** One text file in the user's own cloud. Every failure is a `CulvertError`. */
export interface CloudFile {
  /** iOS has a fixed place in `iCloud`. On Android the file is `picked` by the user, and must exist first. */
  readonly kind: 'iCloud' | 'picked';
  /** The file's address, which holds across restarts. Undefined when the user closes the picker. */
  locate(): Promise<string | undefined>;
  /** Null only when there is no file yet. One that is there but out of reach is a failure. */
  read(address: string): Promise<string | null>;
  /** Replaces all of the file. Another device may do so at the same time, and either can win. */
  write(address: string, text: string): Promise<void>;
}

/** Users' clouds hold this name, so it must never change. */
export const SYNC_FILE_NAME = 'culvert-queries.json';
