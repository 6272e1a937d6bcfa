import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { z } from "zod";

const settingsSchema = z.object({
  DATABASE_URL: z.string(),
  CHROMIUM_PATH: z.string(),
  HOST: z.string(),
  PORT: z.string(),
  MEDIA_DIR: z.string(),
  APP_PORT: z.string(),
});

/** Also fills `process.env`. The environment wins over `.env`, and that over the committed example. */
export const loadSettings = (): z.infer<typeof settingsSchema> => {
  for (const name of [".env", ".env.example"]) {
    const path = fileURLToPath(new URL(`../${name}`, import.meta.url));
    if (existsSync(path)) process.loadEnvFile(path);
  }
  return settingsSchema.parse(process.env);
};
