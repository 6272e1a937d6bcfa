import { nameOrder } from "@fencerow/core/labels/nameOrder";
import { calibrations } from "@fencerow/core/yield/calibration";
import { yieldTable } from "@fencerow/core/yield/table";
import { basisLabel } from "@fencerow/core/yield/wording";
import { sort } from "d3-array";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { Text } from "react-native";
import { AwaitingSync } from "../../../components/AwaitingSync";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { Segments } from "../../../components/Segments";
import { shared } from "../../../constants/sharedStyles";
import { useRefresh } from "../../../hooks/useSyncState";
import { CHART_NOTE } from "../../../reports/yield/chartLayout";
import type { ScreenProps } from "../../../types/navigation";
import { useBasis } from "../BasisMenu";
import { PartialSeason } from "../PartialSeason";
import { useLedger } from "../useLedger";
import { useYieldSources } from "../useYieldSources";
import { CalibrationRow } from "./CalibrationRow";
import { ComparisonChart } from "./ComparisonChart";

export const FarmYieldScreen = ({
  route,
}: ScreenProps<"FarmYield">): ReactElement => {
  const { year } = route.params;
  const ledger = useLedger();
  const basis = useBasis();
  const wording = useYieldSources();
  const { format } = wording;
  const [crop, setCrop] = useState<string>();
  const tables = useMemo(
    () => ledger && yieldTable(ledger, year, basis),
    [ledger, year, basis],
  );

  const content = (): ReactNode => {
    if (!ledger) return <AwaitingSync />;
    if (!tables) return <PartialSeason year={year} />;
    const compared = tables.filter(({ lines }) =>
      lines.some(({ row }) => row.deviationPct !== null),
    );
    const table = compared.find((other) => other.crop === crop) ?? compared[0];
    if (!table) {
      return (
        <EmptyState
          icon="chart-scatter-plot"
          title="Nothing to compare yet"
          message="A field shows here once it has both weighed loads and a figure from its combine."
        />
      );
    }

    const factors = sort(
      calibrations(table.lines.map(({ row }) => row)),
      ({ machineId }) => nameOrder(wording.machineName(machineId)),
    );
    return (
      <>
        {compared.length > 1 && (
          <Segments
            label="Crop"
            choices={compared.map((other) => ({
              value: other.crop,
              label: other.crop,
            }))}
            value={table.crop}
            onChange={setCrop}
          />
        )}
        <Card
          title={table.crop}
          aside={
            <Text style={shared.caption}>
              {basisLabel(table.terms, basis, format)}
            </Text>
          }
        >
          <ComparisonChart key={table.crop} table={table} format={format} />
          <Text style={shared.caption}>
            {CHART_NOTE}
            {table.leftOutCount > 0 &&
              " Fields with no moisture can't be shown at standard."}
          </Text>
        </Card>
        <Card title="Calibration">
          <Text style={shared.detail}>
            {factors.length > 0
              ? "Multiply a monitor's figures by its factor to match the scale. Each comes from the finished fields that the combine cut alone."
              : "A combine gets a factor once it has finished a field of this crop alone."}
          </Text>
          {factors.map((calibration) => (
            <CalibrationRow
              key={calibration.machineId}
              calibration={calibration}
              basis={table.basis}
              wording={wording}
            />
          ))}
        </Card>
      </>
    );
  };

  return (
    <Screen title={`Across the farm ${year}`} refresh={useRefresh()}>
      {content()}
    </Screen>
  );
};
