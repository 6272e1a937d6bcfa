// Keeps a name within the 255 bytes that file systems allow, in any script.
const MAX_PART_LETTERS = 40;

const slug = (text: string): string => {
  const words = text
    .normalize("NFD")
    .replace(/([a-z])[\u0300-\u036f]+/gi, "$1")
    .normalize("NFC")
    .toLowerCase()
    .replace(/['’]/g, "")
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return [...(words ?? []).join("-")]
    .slice(0, MAX_PART_LETTERS)
    .join("")
    .replace(/-$/, "");
};

/** Like `scouting-mill-pond-2026-07-23`. Latin letters lose their accents and other scripts are kept. */
export const fileStem = (...parts: (string | number)[]): string =>
  parts.map(String).map(slug).filter(Boolean).join("-");
