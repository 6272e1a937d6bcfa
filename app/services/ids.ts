import { v4 } from "uuid";

export const newId = (): string => v4();

/** A safe file name for each path on our server. It is no hash, because a sync names thousands of files. */
export const fileNameOf = (serverPath: string): string =>
  serverPath.replace(
    /[^a-z0-9-]/g,
    (letter) => `_${letter.charCodeAt(0).toString(16)}`,
  );
