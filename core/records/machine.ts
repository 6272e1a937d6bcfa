import { z } from "zod";
import {
  hideableShape,
  instantSchema,
  nameSchema,
  text,
  widthSchema,
} from "./common";
import { sampleSchema } from "./sample";

export const machineInputSchema = z.object({
  name: nameSchema,
  make: text(60).default(""),
  model: text(60).default(""),
  deviceSerial: text(80).nullable().default(null),
  widthM: widthSchema.nullable().default(null),
});
export type MachineInput = z.infer<typeof machineInputSchema>;

export const machineSchema = machineInputSchema.extend({
  ...hideableShape,
  hasDeviceKey: z.boolean(),
  lastSeenAt: instantSchema.nullable(),
  lastSample: sampleSchema.nullable(),
});
export type Machine = z.infer<typeof machineSchema>;
