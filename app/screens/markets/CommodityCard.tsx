import {
  type Commodity,
  isDelayed,
  priceDigits,
  SPARKLINE_DAYS,
} from "@fencerow/core/markets/quotes";
import { roundTo } from "@fencerow/core/units/conversions";
import { extent } from "d3-array";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconAction } from "../../components/IconAction";
import { Pill } from "../../components/Pill";
import { shared } from "../../constants/sharedStyles";
import { space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { Sparkline } from "./Sparkline";

interface Props {
  commodity: Commodity;
  now: number;
  pinned: boolean;
  onTogglePin: () => void;
}

export const CommodityCard = ({
  commodity,
  now,
  pinned,
  onTogglePin,
}: Props): ReactElement => {
  const format = useFormat();
  const { name, symbol, price, unit, changePct, asOf, closes } = commodity;
  const money = (amount = price): string =>
    format.number(amount, priceDigits(amount));
  const [low, high] = extent(closes, (close) => close.price);
  const range = low === high ? "First day" : `${money(low)} to ${money(high)}`;
  const change = roundTo(changePct, 1);

  return (
    <Card style={styles.panel}>
      <View style={[shared.row, styles.top]}>
        <View style={shared.fill}>
          <Text role="heading" style={shared.name}>
            {name}
          </Text>
          <Text style={shared.caption}>
            {symbol} · {format.dayTime(asOf)}
          </Text>
        </View>
        {isDelayed(commodity, now) && <Pill label="Delayed" tone="neutral" />}
        <IconAction
          icon={pinned ? "star" : "star-outline"}
          label={`${pinned ? "Unpin" : "Pin"} ${name}`}
          onPress={onTogglePin}
        />
      </View>
      <View style={shared.spread}>
        <View style={shared.fill}>
          <Text style={[shared.headline, shared.figures]}>
            {money()} <Text style={shared.detail}>{unit}</Text>
          </Text>
          <View style={[shared.row, styles.change]}>
            {change !== 0 && (
              <Icon name={change > 0 ? "arrow-up" : "arrow-down"} size={16} />
            )}
            <Text style={[shared.body, shared.figures]}>
              {format.signedPercent(changePct)}
            </Text>
          </View>
        </View>
        <View
          accessible
          role="img"
          aria-label={`${name} over ${SPARKLINE_DAYS} days: ${range}`}
          style={styles.history}
        >
          <Sparkline closes={closes} />
          <Text style={[shared.caption, shared.figures]}>{range}</Text>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { paddingTop: 6, gap: 0 },
  top: { marginRight: -10, gap: space.tight },
  change: { gap: space.tight },
  history: { alignItems: "center" },
});
