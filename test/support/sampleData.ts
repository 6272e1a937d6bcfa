import { readFileSync } from "node:fs";
import { join } from "node:path";

const FOLDER = process.env.SAMPLE_DATA_DIR ?? "";

/** Checks on real data are skipped without it. */
export const HAS_SAMPLE_DATA = FOLDER !== "";

export const dataPath = (path: string) => join(FOLDER, path);

export const readData = (path: string) => readFileSync(dataPath(path));

export const readJson = (path: string) => JSON.parse(String(readData(path)));

/** The samples of a real combine. */
export const readHarvestLog = (log: string) =>
  String(readData(`harvest/${log}/samples.jsonl`))
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
