import { START_MS } from "@fencerow/core/test/tracks";
import { catchUpFarm } from "../coverage/catchUp";
import { jobValues, newMachine, startJob } from "./machines";
import type { TestServer } from "./server";
import { fieldValues } from "./values";

/** A team with one field and a 10 m combine. */
export const harvestFarm = async (server: TestServer) => {
  const team = await server.newTeam();
  const { manager } = team;
  const field = await manager.create("fields", fieldValues());
  const addCombine = () => newMachine(server.url, manager, { widthM: 10 });
  const combine = await addCombine();
  return {
    ...team,
    field,
    combine,
    addCombine,
    start: (values = {}, at = START_MS) =>
      startJob(
        manager,
        jobValues(field.id, { machineId: combine.id, ...values }),
        at,
      ),
    read: (job) => manager.ok("GET", `/jobs/${job.id}`),
    sendSingly: async (samples, machine = combine) => {
      for (const sample of samples) {
        await machine.send([sample]);
        await catchUpFarm(server.context, manager.farm.id);
      }
    },
  };
};
