import { randomBytes } from "node:crypto";
import {
  createDatabaseIfMissing,
  dropDatabase,
  siblingDatabaseUrl,
} from "../database/admin";

const SERVER_URL =
  process.env.DATABASE_URL || "postgres://localhost:5432/postgres";

/** An empty database beside the one in `DATABASE_URL`, which is itself left alone. */
export const createTestDatabase = async () => {
  const name = `fencerow_test_${randomBytes(6).toString("hex")}`;
  const url = siblingDatabaseUrl(SERVER_URL, name);
  await createDatabaseIfMissing(url);
  return { name, url, drop: () => dropDatabase(url) };
};
