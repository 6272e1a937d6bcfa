export interface MediaTables {
  photos: { key: string; farmId: string; usedAt: string };
}
