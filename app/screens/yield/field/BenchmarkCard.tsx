import type { Format } from "@fencerow/core/units/format";
import type { FieldAccount } from "@fencerow/core/yield/fieldAccount";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../../components/Card";
import { FactRow } from "../../../components/FactRow";
import { FillBar } from "../../../components/FillBar";
import { shared } from "../../../constants/sharedStyles";
import { space } from "../../../constants/theme";
import { benchmarkBars, rankLabel } from "../../../reports/yield/headlines";

export const BenchmarkCard = ({
  account,
  format,
}: {
  account: FieldAccount;
  format: Format;
}): ReactElement | null => {
  const bars = benchmarkBars(account, format);
  if (bars.length === 0) return null;
  return (
    <Card
      title="Benchmarks"
      aside={<Text style={shared.detail}>{rankLabel(account)}</Text>}
    >
      {bars.map(({ label, value, share, own }) => (
        <View key={label} style={styles.mark}>
          <FactRow label={label} value={value} />
          <FillBar
            label={label}
            share={share}
            tone={own ? "primary" : "neutral"}
            height={6}
          />
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ mark: { gap: space.tight } });
