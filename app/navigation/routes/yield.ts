import type { ScreenTable } from "../../types/navigation";

export const yieldScreens = {} satisfies ScreenTable;
