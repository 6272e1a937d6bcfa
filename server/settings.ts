import { z } from "zod";

const address = (protocol: RegExp, need: string) =>
  z.url({ protocol, error: need });

const webAddress = address(/^https?$/, "give an http:// or https:// address");

const commaList = z
  .string()
  .transform((text) => text.split(",").map((item) => item.trim()));

const DATABASE_NEED =
  "give PostgreSQL's address, like postgres://user:password@localhost:5432/fencerow";
const SENDER_NEED = "give the sender of sign-in codes, like codes@farm.example";
const PORT_NEED = "give a port from 0 to 65535";
const PROXY_NEED = 'give IP addresses, CIDR ranges or "loopback"';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string(DATABASE_NEED)
    .regex(/^postgres(ql)?:\/\//, DATABASE_NEED),
  SMTP_URL: address(
    /^smtps?$/,
    "give the mail server's address, like smtps://user:password@mail.farm.example",
  ),
  MAIL_FROM: z.string(SENDER_NEED).includes("@", SENDER_NEED),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number(PORT_NEED)
    .int(PORT_NEED)
    .min(0, PORT_NEED)
    .max(65_535, PORT_NEED)
    .default(3000),
  MEDIA_DIR: z.string().default("media"),
  TRUST_PROXY: commaList
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")],
          PROXY_NEED,
        ),
      ),
    )
    .default(["loopback"]),
  LOG_LEVEL: z
    .enum(["error", "warn", "info"], "give error, warn or info")
    .default("info"),
  IMAGERY_URL: webAddress.optional(),
  IMAGERY_COLLECTION: z.string().default("sentinel-2-l2a"),
  IMAGERY_ASSET_ORIGINS: commaList.pipe(z.array(webAddress)).default([]),
  WEATHER_URL: webAddress.optional(),
  RADAR_TILES_URL: webAddress
    .refine(
      (url) => ["{z}", "{x}", "{y}"].every((part) => url.includes(part)),
      "give a tile address holding {z}, {x} and {y}",
    )
    .optional(),
  MARKETS_URL: webAddress.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws with a line for each setting that is missing or wrong. Values are left out, as they hold passwords. */
export const readSettings = (environment: NodeJS.ProcessEnv): Settings => {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in given ? "not valid" : "missing"}: ${message}`;
  });
  throw new Error(lines.join("\n"));
};
