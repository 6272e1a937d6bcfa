import { orBlank } from "@fencerow/core/labels/text";
import type { Job } from "@fencerow/core/records/job";
import { convertRate } from "@fencerow/core/units/rates";
import { type ReactElement, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../components/Card";
import { FillBar } from "../../components/FillBar";
import { Icon } from "../../components/Icon";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { Gauge } from "./Gauge";
import { type MachineState, useMachineState } from "./useMachineState";

const FULL_SCALE_KPH = 25;
const LOW_FUEL_PCT = 15;

/** The target sits at the top of the dial. With none, a reading does, until another runs off the end. */
const RateGauge = ({
  sample,
  current,
  crop,
  job,
}: MachineState & { job?: Job }): ReactElement => {
  const format = useFormat();
  const [reach, setReach] = useState(0);
  const unit = sample?.rateUnit ?? job?.rateUnit;
  if (!unit)
    return (
      <Gauge caption="Rate" figure={null} unit="" share={0} current={current} />
    );

  const grain =
    job?.type === "harvest" || sample?.activity === "harvesting" ? crop : null;
  const rate = sample?.appliedRate ?? null;
  const target =
    job?.targetRate &&
    job.rateUnit &&
    convertRate(job.targetRate, job.rateUnit, unit, grain);
  if (rate && rate > reach) setReach(2 * rate);
  const fullScale = target ? 2 * target : reach;
  const measure = format.measures.rate(unit, grain);
  const figureOf = (value: number): string =>
    format.figure(value, measure, measure.toDisplay(value) >= 100 ? 0 : 1);
  return (
    <Gauge
      caption={`${grain ? "Yield" : "Rate"}${target ? ` · target ${figureOf(target)}` : ""}`}
      figure={rate === null ? null : figureOf(rate)}
      unit={measure.unit}
      share={rate ? rate / fullScale : 0}
      current={current}
    />
  );
};

export const Gauges = ({
  machineId,
  job,
}: {
  machineId: string;
  job?: Job;
}): ReactElement => {
  const format = useFormat();
  const state = useMachineState(machineId);
  const { sample, current } = state;
  const fuelPct = sample?.fuelPct ?? null;
  return (
    <>
      <View style={shared.pair}>
        <Gauge
          caption="Speed"
          figure={
            sample && format.figure(sample.speedKph, format.measures.speed)
          }
          unit={format.measures.speed.unit}
          share={(sample?.speedKph ?? 0) / FULL_SCALE_KPH}
          current={current}
        />
        <RateGauge key={sample?.rateUnit} {...state} job={job} />
      </View>
      <Card>
        <View style={shared.row}>
          <Icon name="gas-station-outline" />
          <View style={shared.fill}>
            <Text style={shared.strong}>Fuel</Text>
            {sample?.engineRpm != null && (
              <Text style={shared.detail}>
                Engine {format.number(sample.engineRpm)} rpm
              </Text>
            )}
          </View>
          <Text style={[shared.display, !current && styles.greyed]}>
            {orBlank(fuelPct, format.percent)}
          </Text>
        </View>
        <FillBar
          label="Fuel"
          height={16}
          share={(fuelPct ?? 0) / 100}
          tone={
            !current
              ? "neutral"
              : (fuelPct ?? 0) < LOW_FUEL_PCT
                ? "watch"
                : "primary"
          }
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  greyed: { color: palette.textFaint },
});
