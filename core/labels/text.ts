/** Stands for a figure that there is none of. */
export const BLANK = "–";

export const orBlank = (
  value: number | null,
  show: (value: number) => string,
): string => (value === null ? BLANK : show(value));

/** "Corn · 7.2 ha", without the parts that are missing. */
export const joinWords = (
  ...parts: (string | null | undefined | false | 0)[]
): string => parts.filter(Boolean).join(" · ");
