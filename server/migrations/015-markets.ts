export const marketsMigration = ``;
