import { Refused, tooLarge } from "../http/refusals";

export const unreadable = (message: string): Refused =>
  new Refused(400, { code: "unreadable_file", message });

export const pastLimit = (limit: string): Refused =>
  tooLarge(`A file can hold ${limit} at most. Export fewer fields at a time.`);

/** Turns whatever a parser throws into a refusal that names the file. */
export const parsing = async <Result>(
  fileName: string,
  format: string,
  parse: () => Result | Promise<Result>,
): Promise<Result> => {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof Refused) throw error;
    throw unreadable(
      `${fileName} can't be read as ${format}. Export it again from the program that made it.`,
    );
  }
};
