/** Exact by definition. Gallons are US. */
export const KG_PER_LB = 0.45359237;
export const KG_PER_T = 1000;
export const HA_PER_AC = 0.40468564224;
export const M_PER_FT = 0.3048;
export const KM_PER_MI = 1.609344;
export const KPH_PER_MPS = 3.6;
export const MM_PER_IN = 25.4;
export const L_PER_GAL = 3.785411784;

/** The figure as it is shown, so that a screen and a spreadsheet hold the same number. Never −0. */
export const roundTo = (value: number, digits: number): number =>
  Number(value.toFixed(digits)) + 0;
