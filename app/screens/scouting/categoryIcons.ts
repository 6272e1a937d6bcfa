import type { Category } from "@fencerow/core/records/observation";
import type { IconName } from "../../components/Icon";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  weeds: "grass",
  insects: "bug-outline",
  disease: "virus-outline",
  nutrient: "leaf",
  water: "water-outline",
  other: "dots-horizontal",
};
