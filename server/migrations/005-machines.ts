export const machinesMigration = ``;
