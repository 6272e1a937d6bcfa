import { v4, v5 } from "uuid";

export const newId = (): string => v4();

/** A short, safe file name that is always the same for one path on our server. */
export const fileNameOf = (serverPath: string): string =>
  v5(serverPath, v5.URL);
