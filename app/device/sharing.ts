/** In points: A4 is 595 × 842 and Letter 612 × 792. */
export interface Paper {
  width: number;
  height: number;
  /** Only iOS reads these. Android takes its margins from the page's `@page` rule, so give both. */
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface Printer {
  /** Pictures must be embedded. No script runs, and iOS draws no `@page` margin boxes. */
  toPdf(html: string, paper: Paper): Promise<Uint8Array>;
}

/** The share sheet. Neither call can tell whether the user sent anything. */
export interface Sharing {
  /** The receiver sees the last part of `path` as the file's name. */
  file(path: string, mimeType: string): Promise<void>;
  text(message: string): Promise<void>;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}
