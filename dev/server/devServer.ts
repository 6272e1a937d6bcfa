import { innerPoint } from "@fencerow/core/geometry/innerPoint";
import { buildServer } from "@fencerow/server/buildServer";
import { type Clock, systemClock } from "@fencerow/server/clock";
import type { Context } from "@fencerow/server/context";
import type { ImageryFeed } from "@fencerow/server/imagery/feed";
import { folderMediaStore } from "@fencerow/server/media/store";
import { type StandInMachines, startMachines } from "../machines/startMachines";
import type { Letter, Place, ServerSwitches } from "../workbenchState";
import { createStandIns, type StandIns } from "./standIns";

export interface DevServerOptions {
  databaseUrl: string;
  mediaDir: string;
  host?: string;
  port?: number;
  clock?: Clock;
  logLevel?: string;
  imagery?: ImageryFeed;
  /** Used in place of the stand-ins. */
  feeds?: Partial<Omit<StandIns["services"], "mail">>;
  onLetter?: (letter: Letter) => void;
}

export interface DevServer extends Omit<StandIns, "services"> {
  url: string;
  context: Context;
  setSwitches(change: Partial<ServerSwitches>): void;
  /** Plugs stand-in devices into the machines, and waits for their first samples. */
  startMachines(): Promise<StandInMachines>;
  places(): Promise<Place[]>;
  close(): Promise<void>;
}

/** The real server, with stand-ins for everything outside it. */
export const startDevServer = async ({
  databaseUrl,
  mediaDir,
  host = "127.0.0.1",
  port = 0,
  clock = systemClock,
  logLevel,
  imagery,
  feeds,
  onLetter,
}: DevServerOptions): Promise<DevServer> => {
  const { services, ...standIns } = createStandIns(clock, onLetter);
  if (imagery) standIns.setImagery(imagery);
  const api = await buildServer(
    {
      ...services,
      ...feeds,
      databaseUrl,
      clock,
      media: folderMediaStore(mediaDir),
    },
    { logLevel },
  );
  const url = await api.listen({ host, port });
  const { context } = api;
  let machines: StandInMachines | undefined;

  return {
    ...standIns,
    url,
    context,
    setSwitches: (change) => {
      Object.assign(standIns.switches, change);
    },
    startMachines: async () => {
      machines ??= startMachines({
        url,
        context,
        isOn: () => standIns.switches.machines,
      });
      await machines.report();
      return machines;
    },
    places: async () => {
      // "alert" sorts first, so the phone starts where there is something to scout.
      const fields = await context.db
        .selectFrom("fields")
        .select(["name", "boundary"])
        .where("deletedAt", "is", null)
        .orderBy("healthStatus")
        .orderBy("name")
        .execute();
      return fields.map(({ name, boundary }) => ({
        name,
        at: innerPoint(boundary),
      }));
    },
    close: async () => {
      await machines?.stop();
      await api.close();
    },
  };
};
