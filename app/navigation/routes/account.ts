import type { ScreenTable } from "../../types/navigation";

export const accountScreens = {} satisfies ScreenTable;
