/** In points, upright. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;
export type Paper = keyof typeof PAPER_SIZES;

export interface Printer {
  /**
   * Prints a page whose pictures are all embedded. No script runs, and the printer adds no margins,
   * header or footer. iOS ignores `@page` margin boxes, so page numbers must be part of the HTML.
   */
  toPdf(html: string, toPath: string, paper: Paper): Promise<void>;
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
