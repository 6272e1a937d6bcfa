import type { Bin } from "@fencerow/core/records/bin";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { FillBar } from "../../components/FillBar";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";

export const BinFill = ({ bin }: { bin: Bin }): ReactElement => {
  const format = useFormat();
  const measure = format.measures.mass(bin.crop);
  const share = bin.currentT / bin.capacityT;
  return (
    <>
      <FillBar label={`Fill of ${bin.name}`} share={share} height={14} />
      <View style={shared.spread}>
        <Text style={[shared.detail, shared.figures, shared.fill]}>
          {format.figure(bin.currentT, measure)} of{" "}
          {format.quantity(bin.capacityT, measure)}
        </Text>
        <Text style={[shared.strong, shared.figures]}>
          {share > 0 ? `${format.percent(share * 100)} full` : "Empty"}
        </Text>
      </View>
    </>
  );
};
