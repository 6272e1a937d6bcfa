import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";

export const useIsTab = (): boolean =>
  use(BottomTabBarHeightContext) !== undefined;
