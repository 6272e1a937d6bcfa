import type { ScreenTable } from "../../types/navigation";

export const grainScreens = {} satisfies ScreenTable;
