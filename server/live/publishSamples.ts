import type { Context } from "../context";
import { EVENTS_CHANNEL } from "../events/events";
import type { FarmSample, SamplesEvent } from "./busEvents";

/** A sample with every number at full length is under 520 bytes, and an event must stay under 8,000. */
const SAMPLES_PER_EVENT = 15;

export const publishSamples = async (
  { pool }: Context,
  samples: FarmSample[],
): Promise<void> => {
  const events: SamplesEvent[] = [];
  for (let from = 0; from < samples.length; from += SAMPLES_PER_EVENT) {
    events.push({
      type: "samples",
      samples: samples.slice(from, from + SAMPLES_PER_EVENT),
    });
  }
  await pool.query({
    name: "publishSamples",
    text: "select pg_notify($1, event::text) from json_array_elements($2) as event",
    values: [EVENTS_CHANNEL, JSON.stringify(events)],
  });
};
