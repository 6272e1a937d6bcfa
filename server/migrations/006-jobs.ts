export const jobsMigration = ``;
