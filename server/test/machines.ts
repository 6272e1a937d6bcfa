import { MAX_BATCH_SAMPLES } from "@fencerow/core/api/telemetry";
import { apiClient, type ApiClient } from "./client";
import { uniqueName } from "./values";

export const jobValues = (fieldId: string, values: object = {}) => ({
  type: "harvest",
  fieldId,
  scheduledFor: "2026-09-01",
  ...values,
});

/** In the middle of `squareField`, just now. */
export const sampleValues = (values: object = {}) => ({
  ts: new Date().toISOString(),
  lat: 50.005,
  lon: -97.995,
  speedKph: 7.2,
  activity: "idle",
  ...values,
});

/** A new machine with a device. Coverage has taken in a list of five or more samples once `send` resolves. */
export const newMachine = async (
  url: string,
  manager: ApiClient,
  values: object = {},
) => {
  const machine = await manager.create("machines", {
    name: uniqueName("Machine"),
    ...values,
  });
  const { deviceKey } = await manager.ok(
    "POST",
    `/machines/${machine.id}/device-key`,
  );
  const device = apiClient(url, deviceKey);
  const send = async (samples: object[]) => {
    for (let from = 0; from < samples.length; from += MAX_BATCH_SAMPLES) {
      await device.ok(
        "POST",
        "/telemetry",
        samples.slice(from, from + MAX_BATCH_SAMPLES),
      );
    }
  };
  return { ...machine, deviceKey, device, send };
};

export const moveJob = (
  client: ApiClient,
  job: { id: string },
  status: string,
  at?: string | number,
) =>
  client.ok("POST", `/jobs/${job.id}/status`, {
    status,
    manual: status === "in_progress",
    at: at === undefined ? undefined : new Date(at).toISOString(),
  });

/** Makes a job and starts it, now or at an earlier time. */
export const startJob = async (
  manager: ApiClient,
  values: object,
  at?: string | number,
) => moveJob(manager, await manager.create("jobs", values), "in_progress", at);
