/** A file that the user picked. Call `discard` when done with it, whatever happened. */
export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  read(): Promise<Uint8Array>;
  /** Removes the picker's copy, never the user's own file. */
  discard(): void;
}

/** A file on its way out of the app. It ends with `share` or `discard`. */
export interface OutgoingFile {
  /** Appends, and keeps no hold on the bytes. */
  write(bytes: Uint8Array): void;
  /** Opens the share sheet and resolves when it closes. The file is removed once the receiver can have read it. */
  share(): Promise<void>;
  /** Removes the file. It does nothing after `share`, so it suits a `finally`. */
  discard(): void;
}

/** The file picker and the share sheet. Every failure is a `CulvertError`. */
export interface Files {
  /** Undefined when the user closes the picker. */
  pick(): Promise<PickedFile | undefined>;
  /** `name` has its extension. Characters that no file name can hold are replaced. */
  create(name: string, mimeType: string): OutgoingFile;
}
