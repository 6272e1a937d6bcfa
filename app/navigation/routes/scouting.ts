import type { ScreenTable } from "../../types/navigation";

export const scoutingScreens = {} satisfies ScreenTable;
