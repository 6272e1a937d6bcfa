import type { Device } from "../../device/device";
import { CACHE_FOLDER, COPY_PREFIX, PROFILE_KEY } from "../storage/keys";

/** The profile goes last, so one that is left over at start-up shows that this was cut short. */
export const clearCaches = async ({
  storage,
  files,
}: Device): Promise<void> => {
  const keys = (await storage.keys()).filter((key) =>
    key.startsWith(COPY_PREFIX),
  );
  await storage.remove(keys);
  await files.remove(CACHE_FOLDER);
  await storage.remove([PROFILE_KEY]);
};
