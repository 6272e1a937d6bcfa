import { usePreference } from "../../hooks/useKept";

/** Whether the index is stretched over the field's own range. It holds from field to field. */
export const useContrast = (): [boolean, (contrast: boolean) => void] =>
  usePreference("indexContrast", false);
