import {
  getDocument,
  OPS,
  type PDFPageProxy,
} from "pdfjs-dist/legacy/build/pdf.mjs";

const textOn = async (page: PDFPageProxy) => {
  const { items } = await page.getTextContent();
  return items
    .map((item) => ("str" in item ? item.str + (item.hasEOL ? " " : "") : ""))
    .join("")
    .replace(/\s+/g, " ");
};

const picturesOn = async (page: PDFPageProxy) => {
  const { fnArray, argsArray } = await page.getOperatorList();
  const keys = argsArray
    .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
    .map(([key]) => key);
  return Promise.all(
    keys.map((key) => {
      const store = key.startsWith("g_") ? page.commonObjs : page.objs;
      return new Promise((resolve) => store.get(key, resolve));
    }),
  );
};

/** Text has its white space collapsed. A page's size is in points, and a picture is `{ width, height, data }`. */
export const readPdf = async (bytes: Uint8Array, { pictures = true } = {}) => {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 })
    .promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const [, , width, height] = page.view;
    pages.push({
      width,
      height,
      text: await textOn(page),
      pictures: pictures ? await picturesOn(page) : [],
    });
  }
  await pdf.destroy();
  return {
    pages,
    text: pages.map((page) => page.text).join(" "),
    pictures: pages.flatMap((page) => page.pictures),
  };
};
