export type TelemetryTables = Record<never, never>;
