import { palette } from "../../constants/theme";

export const CURVE_LINES = {
  current: {
    fill: "none",
    stroke: palette.primary,
    strokeWidth: 2.5,
    strokeLinejoin: "round",
  },
  previous: {
    fill: "none",
    stroke: palette.controlBorder,
    strokeWidth: 2,
    strokeDasharray: "4 4",
  },
} as const;

/** Each is drawn about its own centre. */
export const EVENT_MARKS = {
  job: { d: "M0 -5L5 4H-5Z", fill: palette.textSecondary },
  alert: { d: "M0 -6L5 0L0 6L-5 0Z", fill: palette.alert },
} as const;

export interface CurveEvent {
  kind: keyof typeof EVENT_MARKS;
  day: number;
}
