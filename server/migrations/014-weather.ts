export const weatherMigration = ``;
