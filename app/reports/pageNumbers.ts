import type * as PdfLibrary from "@cantoo/pdf-lib";
import type { Report } from "./page";

const FOOTER_SIZE = 8;
const FOOTER_BASELINE = 24;

/** Its hundreds of modules would slow every launch. */
export const loadPdfLibrary = (): Promise<typeof PdfLibrary> =>
  import("@cantoo/pdf-lib");

/**
 * Writes the footer and "Page 2 of 5" into the bottom margin of a printed report.
 * The HTML can't do it: iOS has no page margin boxes, and Android prints with scripts off.
 */
export const numberPages = async (
  printed: Uint8Array,
  { title, footer, paper }: Report,
): Promise<Uint8Array> => {
  const { grayscale, ParseSpeeds, PDFDocument, StandardFonts } =
    await loadPdfLibrary();
  const pdf = await PDFDocument.load(printed, {
    // Saving then adds to the end of the file, where a rewrite would copy every photo byte by byte.
    forIncrementalUpdate: true,
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Medium,
  });
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const style = {
    font,
    size: FOOTER_SIZE,
    y: FOOTER_BASELINE,
    color: grayscale(0.4),
  };
  const pages = pdf.getPages();
  pages.forEach((page, index) => {
    const number = `Page ${index + 1} of ${pages.length}`;
    const right = page.getWidth() - paper.margins.right;
    page.drawText(footer, { ...style, x: paper.margins.left });
    page.drawText(number, {
      ...style,
      x: right - font.widthOfTextAtSize(number, FOOTER_SIZE),
    });
  });
  pdf.setTitle(title);
  pdf.setCreator("Fencerow");
  return pdf.save({
    objectsPerTick: ParseSpeeds.Medium,
    useObjectStreams: false,
  });
};
