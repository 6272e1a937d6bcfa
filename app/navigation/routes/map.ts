import type { ScreenTable } from "../../types/navigation";

export const mapScreens = {} satisfies ScreenTable;
