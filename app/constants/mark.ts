import { palette } from "./theme";

/** A fence over four crop rows that run to the horizon. */
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64"><rect width="64" height="64" rx="14" fill="${palette.primary}"/><g fill="none" stroke-linecap="round"><path d="M11 16.5h42M11 23h42" stroke="#fff" stroke-width="2.6"/><path d="M18 11v16.5M32 11v16.5M46 11v16.5" stroke="#fff" stroke-width="3.8"/><path d="M23.5 35 11 53M29.2 35 25 53.5M34.8 35 39 53.5M40.5 35 53 53" stroke="#b5e08a" stroke-width="3.8"/></g></svg>`;
