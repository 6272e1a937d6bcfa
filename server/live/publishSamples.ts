import type { Context } from "../context";
import {
  EVENTS_CHANNEL,
  type FarmSample,
  type ServerEvent,
} from "../events/events";

/** A sample with every number at full length is under 520 bytes, and an event must stay under 8,000. */
const SAMPLES_PER_EVENT = 15;

export const publishSamples = async (
  { pool }: Context,
  samples: FarmSample[],
): Promise<void> => {
  const events: ServerEvent[] = [];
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
