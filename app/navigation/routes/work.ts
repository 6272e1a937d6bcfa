import type { ScreenTable } from "../../types/navigation";

export const workScreens = {} satisfies ScreenTable;
