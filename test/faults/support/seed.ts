/** Set FAULT_SEED to try other random inputs. */
export const SEED = Number(process.env.FAULT_SEED ?? 1);
