import { useFormat } from "./useFormat";
import { useServices } from "./useServices";

/** The calendar date on the farm. */
export const useToday = (): string =>
  useFormat().calendarDate(useServices().now());

export const useThisYear = (): number => parseInt(useToday(), 10);
