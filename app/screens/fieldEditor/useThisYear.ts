import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../hooks/useServices";

export const useThisYear = (): number =>
  parseInt(useFormat().calendarDate(useServices().now()), 10);
