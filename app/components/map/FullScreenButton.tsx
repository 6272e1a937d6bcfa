import type { ReactElement } from "react";
import { useStack } from "../../navigation/useStack";
import type { StackRoutes } from "../../types/navigation";
import { IconAction } from "../IconAction";

export const FullScreenButton = (
  opening: StackRoutes["FieldMap"],
): ReactElement => {
  const stack = useStack();
  return (
    <IconAction
      floating
      icon="arrow-expand"
      label="Full-screen map"
      onPress={() => stack.navigate("FieldMap", opening)}
    />
  );
};
