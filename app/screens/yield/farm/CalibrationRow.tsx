import type { Basis } from "@fencerow/core/yield/basis";
import type { Calibration } from "@fencerow/core/yield/calibration";
import { factorLabel, readsInWords } from "@fencerow/core/yield/causeWords";
import type { Wording } from "@fencerow/core/yield/wording";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { shared } from "../../../constants/sharedStyles";
import { palette, TOUCH_TARGET } from "../../../constants/theme";
import { FieldLink } from "../FieldLink";

interface Props {
  calibration: Calibration;
  basis: Basis;
  wording: Wording;
}

export const CalibrationRow = ({
  calibration,
  basis,
  wording,
}: Props): ReactElement => {
  const [open, setOpen] = useState(false);
  const { machineId, rows, factor, rangePct, consistent } = calibration;
  const { format, machineName } = wording;
  return (
    <View style={styles.ruled}>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => pressed && shared.pressed}
      >
        <View style={styles.summary}>
          <View style={shared.fill}>
            <Text style={shared.strong}>{machineName(machineId)}</Text>
            <Text style={shared.detail}>
              It {readsInWords(calibration, wording)} on{" "}
              {format.count(rows.length, "field")}
            </Text>
          </View>
          <Text style={[shared.strong, shared.figures]}>
            {factorLabel(factor, wording)}
          </Text>
          <Icon
            name={open ? "chevron-up" : "chevron-down"}
            color={palette.textFaint}
          />
        </View>
        {!consistent && (
          <Text style={[shared.caption, styles.doubt]}>
            These fields run from {format.signedPercent(rangePct[0])} to{" "}
            {format.signedPercent(rangePct[1])}. Check their loads before using
            this factor.
          </Text>
        )}
      </Pressable>
      {open && (
        <View style={styles.fields}>
          {rows.map((row) => (
            <FieldLink
              key={row.season.id}
              row={row}
              basis={basis}
              format={format}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ruled: { paddingTop: 6, borderTopWidth: 1, borderColor: palette.track },
  summary: {
    gap: 6,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
  },
  doubt: { color: palette.watch },
  fields: {
    marginTop: 6,
    paddingLeft: 10,
    borderLeftWidth: 2,
    borderColor: palette.track,
  },
});
