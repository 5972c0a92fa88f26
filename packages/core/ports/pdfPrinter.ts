/** In points, 72 to the inch. */
export interface PageSize {
  width: number;
  height: number;
}

/** The system's PDF writer. */
export interface PdfPrinter {
  /** Prints a web page and opens the share sheet with it. `name` has its extension. Fails with a `CulvertError`. */
  share(name: string, html: string, page: PageSize): Promise<void>;
}
