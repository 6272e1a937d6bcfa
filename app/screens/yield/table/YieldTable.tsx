import { YIELD_KINDS } from "@fencerow/core/yield/ledger";
import { HIGHEST_FIRST, sortLines } from "@fencerow/core/yield/sorting";
import {
  type CropTable,
  type TableLine,
  yieldTable,
} from "@fencerow/core/yield/table";
import { type ReactElement, useMemo, useState } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { Card } from "../../../components/Card";
import { ChipMenu } from "../../../components/ChipMenu";
import { ListRow } from "../../../components/ListRow";
import { RecordList } from "../../../components/RecordList";
import { shared } from "../../../constants/sharedStyles";
import { useFormat } from "../../../hooks/useFormat";
import { usePreference } from "../../../hooks/useKept";
import { useStack } from "../../../navigation/useStack";
import { DEVIATION_NOTE } from "../../../reports/yield/headlines";
import { tableReport } from "../../../reports/yield/tableReport";
import { BasisMenu, useBasis } from "../BasisMenu";
import { PartialSeason } from "../PartialSeason";
import { ShareYield } from "../ShareYield";
import { useLedger } from "../useLedger";
import { useWaitingSeasons } from "../useWaitingSeasons";
import { CropHeading } from "./CropHeading";
import { YieldRow } from "./YieldRow";

/** With no `line` it is the crop's heading. */
interface Entry {
  id: string;
  table: CropTable;
  line?: TableLine;
}

const entriesOf = (table: CropTable): Entry[] => [
  { id: table.terms.key, table },
  ...table.lines.map((line) => ({ id: line.row.season.id, table, line })),
];

/** "4 good, 1 to check, 2 off", or null with no deviation to look into. */
const gradeTally = (entries: readonly Entry[]): string | null => {
  const compared = entries.flatMap(({ line }) =>
    line && line.row.deviationPct !== null ? line.row : [],
  );
  const tally = (
    [
      ["good", "good"],
      ["check", "to check"],
      ["off", "off"],
      [null, "being cut"],
    ] as const
  ).flatMap(([grade, words]) => {
    const count = compared.filter((row) => row.grade === grade).length;
    return count > 0 ? `${count} ${words}` : [];
  });
  return tally.join(", ") || null;
};

export const YieldTable = (): ReactElement => {
  const stack = useStack();
  const format = useFormat();
  const ledger = useLedger();
  const basis = useBasis();
  const waitingSeasons = useWaitingSeasons();
  const [sorting, setSorting] = usePreference("yieldSorting", HIGHEST_FIRST);
  const [chosenYear, setYear] = useState<number>();
  const year =
    ledger?.years.find((other) => other === chosenYear) ?? ledger?.latestYear;

  const tables = useMemo(
    () =>
      ledger && year
        ? (yieldTable(ledger, year, basis)?.map((table) => ({
            ...table,
            lines: sortLines(table.lines, sorting),
          })) ?? null)
        : [],
    [ledger, year, basis, sorting],
  );
  const entries = useMemo(() => tables?.flatMap(entriesOf) ?? [], [tables]);
  const tally = gradeTally(entries);

  const controls = ledger && year !== undefined && (
    <>
      <View style={styles.tools}>
        <View style={[shared.wrap, shared.fill]}>
          <ChipMenu
            label="Season"
            choices={ledger.years.map((value) => ({
              value,
              label: String(value),
            }))}
            value={year}
            onChange={setYear}
          />
          <BasisMenu />
        </View>
        {tables && (
          <ShareYield
            year={year}
            tables={tables}
            makeReport={(sources, loads) =>
              tableReport(year, tables, loads, sources)
            }
          />
        )}
      </View>
      {tally && (
        <Card style={styles.slim}>
          <ListRow
            icon="chart-scatter-plot"
            title="Across the farm"
            detail={tally}
            onPress={() => stack.navigate("FarmYield", { year })}
          />
        </Card>
      )}
    </>
  );

  if (!tables) {
    return (
      <ScrollView contentContainerStyle={shared.page}>
        {controls}
        <PartialSeason year={year!} />
      </ScrollView>
    );
  }

  return (
    <RecordList
      joined
      kinds={YIELD_KINDS}
      data={entries}
      typeOf={({ line }) => (line ? "field" : "crop")}
      header={controls}
      footer={
        entries.length > 0 && (
          <Text style={shared.caption}>
            Each bar is the weighed yield, and its tick the machine estimate.{" "}
            {DEVIATION_NOTE}
          </Text>
        )
      }
      empty={{
        icon: "barley",
        title: "No yields yet",
        message:
          "Add a field, then weigh its loads. Its yield shows here beside the combine's estimate.",
        action: {
          label: "Add field",
          onPress: () => stack.navigate("FieldEditor", {}),
        },
      }}
      renderItem={({ id, table, line }) =>
        line ? (
          <YieldRow
            line={line}
            table={table}
            format={format}
            waiting={waitingSeasons.has(id)}
            onPress={() => stack.navigate("FieldYield", { seasonId: id })}
          />
        ) : (
          <CropHeading
            table={table}
            format={format}
            sorting={sorting}
            onSort={setSorting}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  tools: { flexDirection: "row", alignItems: "flex-start" },
  slim: { paddingVertical: 4, paddingRight: 8 },
});
