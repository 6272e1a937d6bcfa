/** The least value that is `threshold` or more at three decimals, so that floating point decides nothing. */
export const atLeast = (threshold: number): number => threshold - 0.0005;

export const ALERT_DROP = atLeast(0.1);

export const toThousandths = (value: number): number =>
  Math.round(value * 1000) / 1000;
