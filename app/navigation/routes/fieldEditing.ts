import type { ScreenTable } from "../../types/navigation";

export const fieldEditingScreens = {} satisfies ScreenTable;
