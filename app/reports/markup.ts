import escapeHtml from "escape-html";

/**
 * HTML or XML that is safe to insert as it is. Only this file makes one.
 * It is joined once, at the end, so megabytes of photos are not copied at each level of nesting.
 */
class SafeMarkup {
  constructor(readonly pieces: readonly string[]) {}

  toString(): string {
    return this.pieces.join("");
  }
}
export type Markup = SafeMarkup;

/** `false`, `null` and `undefined` give nothing, as in JSX. */
export type Content =
  Markup | string | number | false | null | undefined | readonly Content[];

// XML has no way to write these, not even as entities.
const UNWRITABLE = /[^\t\n\r\u0020-\ufffd]/g;

const render = (content: Content): readonly string[] => {
  if (content == null || content === false) return [];
  if (content instanceof SafeMarkup) return content.pieces;
  if (typeof content === "object") return content.flatMap(render);
  return [escapeHtml(String(content).replace(UNWRITABLE, ""))];
};

/** A template tag that escapes every value, so what users type stays text. */
export const html = (
  parts: TemplateStringsArray,
  ...values: Content[]
): Markup =>
  new SafeMarkup(
    parts.flatMap((part, index) => [part].concat(render(values[index]))),
  );

/** The same tag under a name that keeps the formatter from re-indenting the document. */
export const xml: typeof html = (parts, ...values) => html(parts, ...values);

/** For the app's own styles, drawings and base64 pictures. Never for what a user typed. */
export const trusted = (source: string): Markup => new SafeMarkup([source]);
