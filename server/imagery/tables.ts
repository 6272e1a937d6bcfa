export type ImageryTables = Record<never, never>;
