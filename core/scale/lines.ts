const LONGEST_LINE = 80;

/** Joins the packets of one connection into lines. Each call gives the lines that its bytes completed. */
export const createLineReader = (): ((bytes: Uint8Array) => string[]) => {
  let unfinished = "";
  return (bytes) => {
    const lines: string[] = [];
    for (const byte of bytes) {
      const character = String.fromCharCode(byte);
      if (character === "\r" || character === "\n") {
        if (unfinished.trim()) lines.push(unfinished);
        unfinished = "";
      } else if (unfinished.length <= LONGEST_LINE) {
        // The ellipsis keeps a line that was cut short from passing as a weight.
        unfinished += unfinished.length < LONGEST_LINE ? character : "…";
      }
    }
    return lines;
  };
};
