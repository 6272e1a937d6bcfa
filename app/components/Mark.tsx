import type { ReactElement } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { MARK_SVG } from "../constants/mark";

export const Mark = ({ size }: { size: number }): ReactElement => (
  <View accessible role="img" aria-label="Fencerow">
    <SvgXml xml={MARK_SVG} width={size} height={size} />
  </View>
);
