import type { Device } from "../../device/device";
import { VERSION_KEY } from "./keys";

type StoredData = Pick<Device, "storage" | "files">;

/** The app may be killed part-way through a step, so a step must be safe to run twice. */
type StoreMigration = (store: StoredData) => Promise<void>;

/** The step at index n takes a store from version n + 1 to n + 2. */
const MIGRATIONS: readonly StoreMigration[] = [];

/** Brings what an earlier release stored up to this one's format. A later release's store is left untouched. */
export const upgradeStore = async (
  store: StoredData,
  migrations = MIGRATIONS,
): Promise<"current" | "too_new"> => {
  const latest = migrations.length + 1;
  const stored = await store.storage.get(VERSION_KEY);
  if (stored === null) await store.storage.set(VERSION_KEY, String(latest));

  let version = Number(stored ?? latest);
  for (const migrate of migrations.slice(version - 1)) {
    await migrate(store);
    version += 1;
    await store.storage.set(VERSION_KEY, String(version));
  }
  return version > latest ? "too_new" : "current";
};
