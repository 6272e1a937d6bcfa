export const telemetryMigration = ``;
