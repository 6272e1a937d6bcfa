export const palette = {
  primary: "#28679f",
  primaryTint: "#e6eff7",
  text: "#1f2a33",
  textSecondary: "#4b5863",
  textFaint: "#5f6b76",
  onSolid: "#ffffff",
  ground: "#f4f6f8",
  surface: "#ffffff",
  border: "#d5dae0",
  controlBorder: "#87929c",
  track: "#e3e7eb",
  good: "#2e7d32",
  goodTint: "#e9f4ea",
  watch: "#b45f06",
  watchTint: "#fff5e6",
  alert: "#c62828",
  alertTint: "#fdecec",
} as const;

/** Blue is for action; the other three always mean the state of a crop, a job or the weather. */
export const tones = {
  primary: { solid: palette.primary, tint: palette.primaryTint },
  good: { solid: palette.good, tint: palette.goodTint },
  watch: { solid: palette.watch, tint: palette.watchTint },
  alert: { solid: palette.alert, tint: palette.alertTint },
  neutral: { solid: palette.textFaint, tint: palette.track },
} as const;
export type Tone = keyof typeof tones;

export const typeScale = {
  caption: 12,
  detail: 14,
  body: 16,
  headline: 20,
  display: 30,
} as const;

export const space = { page: 16, between: 10, inCard: 14, tight: 4 } as const;

export const radius = { panel: 8, control: 6 } as const;

/** Large enough for a gloved thumb. */
export const TOUCH_TARGET = 48;
