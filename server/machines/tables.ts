export type MachinesTables = Record<never, never>;
