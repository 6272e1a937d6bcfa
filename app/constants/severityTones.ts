import type { AlertSeverity } from "@fencerow/core/records/alert";
import { type Tone, tones } from "./theme";

export const ALERT_TONES: Record<AlertSeverity, Tone> = {
  low: "neutral",
  medium: "watch",
  high: "alert",
};

/** For an observation's severity, from 1 to 5. */
export const severityTone = (severity: number): Tone =>
  severity >= 4 ? "alert" : severity === 3 ? "watch" : "good";

export const severityColour = (severity: number): string =>
  tones[severityTone(severity)].solid;
