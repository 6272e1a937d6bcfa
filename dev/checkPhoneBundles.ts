import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runExpo } from "./expo";

const PLATFORMS = ["ios", "android"];

/** The files that went into a bundle, as paths from the root of the project. */
const sourcesOf = async (folder: string): Promise<string[]> => {
  const maps = (await readdir(folder)).filter((name) => name.endsWith(".map"));
  const texts = await Promise.all(
    maps.map((name) => readFile(join(folder, name), "utf8")),
  );
  return texts.flatMap((text) => JSON.parse(text).sources);
};

const scratch = await mkdtemp(join(tmpdir(), "fencerow-bundles-"));
const output = join(scratch, "export");
try {
  await runExpo(
    "app",
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      "--source-maps",
      "--output-dir",
      output,
      ...process.argv.slice(2),
    ],
    // A cache of its own keeps this made-up address out of later builds.
    { EXPO_PUBLIC_API_URL: "https://farm.example", TMPDIR: scratch },
  );
  for (const platform of PLATFORMS) {
    const sources = await sourcesOf(join(output, "_expo/static/js", platform));
    // Were the paths written some other way, the search for dev/ would pass without having looked.
    if (!sources.includes("/app/index.ts"))
      throw new Error(`The ${platform} source map doesn't list /app/index.ts.`);
    const strays = sources.filter((path) =>
      /^\/dev\/|^\/(\w+\/)?test\//.test(path),
    );
    if (strays.length > 0)
      throw new Error(
        `The ${platform} bundle holds development code:\n${strays.join("\n")}`,
      );
    console.log(
      `${platform}: ${sources.length} modules, none from dev/ or tests.`,
    );
  }
} finally {
  await rm(scratch, { recursive: true, force: true });
}
