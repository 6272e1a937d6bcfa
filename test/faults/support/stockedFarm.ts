import { RECORD_KINDS } from "@fencerow/core/access/roles";
import { drive } from "@fencerow/core/test/tracks";
import { HOUR_MS } from "@fencerow/core/units/dates";
import {
  jobValues,
  newMachine,
  startJob,
} from "@fencerow/server/test/machines";
import {
  evenScene,
  patchScene,
  TILE_FIELD,
} from "@fencerow/server/test/scenes";
import { startStacServer } from "@fencerow/server/test/stacServer";
import {
  binValues,
  daysAgo,
  fieldValues,
  loadValues,
  observationValues,
  photoBytes,
} from "@fencerow/server/test/values";
import { eventually } from "./eventually";

/** A catalogue in which half a hectare of `newWatchedField` has just dropped by 0.18. */
export const startCatalogue = () =>
  startStacServer([evenScene(daysAgo(7)), patchScene(daysAgo(2), 0.62)]);

export const newWatchedField = (manager) =>
  manager.create(
    "fields",
    fieldValues({
      boundary: TILE_FIELD.boundary,
      seasonYear: new Date().getFullYear(),
    }),
  );

export const detectionEnds = (manager, field) =>
  eventually(async () => {
    const imagery = await manager.ok("GET", `/fields/${field.id}/imagery`);
    if (imagery.state !== "ready")
      throw new Error(`Imagery is ${imagery.state}.`);
    return imagery;
  });

/** A farm with each role and a record of every kind, on a server that reads `startCatalogue`. */
export const stockFarm = async (server) => {
  const team = await server.newTeam();
  const { manager, operator, scout } = team;
  const field = await newWatchedField(manager);
  const { images } = await detectionEnds(manager, field);
  const [alert] = await manager.list("alerts");

  const machine = await newMachine(server.url, manager);
  const startMs = Date.now() - HOUR_MS;
  const job = await startJob(
    manager,
    jobValues(field.id, {
      machineId: machine.id,
      operatorId: operator.member.id,
    }),
    startMs,
  );
  await machine.send([
    ...drive({ from: [50, 0], startMs: startMs - HOUR_MS }),
    ...drive({ startMs }),
  ]);
  const [stray] = await manager.list("strays");

  const bin = await manager.create("bins", binValues({ capacityT: 1000 }));
  const load = await manager.create(
    "loads",
    loadValues(field.id, 1250, { binId: bin.id, moisturePct: 17.5 }),
  );
  const photoKey = (
    await scout.upload("/media", await photoBytes(), "photo.jpg")
  ).body.key;
  const observation = await scout.create(
    "observations",
    observationValues(field.id, {
      alertId: alert.id,
      photoKeys: [photoKey],
      note: "Côte Nord 🌾",
    }),
  );
  return {
    ...team,
    server,
    field,
    images,
    alert,
    machine,
    job,
    stray,
    bin,
    load,
    photoKey,
    observation,
  };
};

/** The farm and all its lists, as a manager reads them. */
export const readEverything = async (manager) => {
  const records = { farm: await manager.ok("GET", "/farm") };
  for (const kind of RECORD_KINDS) {
    records[kind] = (await manager.list(kind)).sort((a, b) =>
      a.id.localeCompare(b.id),
    );
  }
  return records;
};
