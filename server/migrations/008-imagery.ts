export const imageryMigration = ``;
