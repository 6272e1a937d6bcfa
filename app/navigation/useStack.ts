import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { StackRoutes } from "../types/navigation";

type Stack = NativeStackNavigationProp<StackRoutes>;

export const useStack = (): Stack => useNavigation<Stack>();
