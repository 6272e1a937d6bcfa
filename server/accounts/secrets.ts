import { hash, randomBytes, randomInt } from "node:crypto";

/** 256 random bits, safe in a header and as a WebSocket subprotocol. */
export const newSecret = (): string => randomBytes(32).toString("base64url");

export const randomCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

export const sha256 = (text: string): string => hash("sha256", text);
