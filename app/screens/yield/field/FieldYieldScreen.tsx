import { seasonLabel } from "@fencerow/core/labels/labels";
import type { Field, Season } from "@fencerow/core/records/field";
import { gapClause } from "@fencerow/core/yield/causeWords";
import {
  type FieldAccount,
  fieldAccount,
} from "@fencerow/core/yield/fieldAccount";
import { hasYieldReadings } from "@fencerow/core/yield/mapViews";
import {
  basisLabel,
  GRADE_LABELS,
  rowName,
  stateLabel,
} from "@fencerow/core/yield/wording";
import { workingsOf } from "@fencerow/core/yield/workings";
import { type ReactElement, useMemo } from "react";
import { Text, View } from "react-native";
import { AwaitingSync } from "../../../components/AwaitingSync";
import { Card } from "../../../components/Card";
import { MissingRecord } from "../../../components/MissingRecord";
import { Notice } from "../../../components/Notice";
import { Pill } from "../../../components/Pill";
import { Screen } from "../../../components/Screen";
import { Stats } from "../../../components/Stats";
import { shared } from "../../../constants/sharedStyles";
import { usePartialSeasons, useRecord } from "../../../hooks/useRecords";
import { useRefresh } from "../../../hooks/useSyncState";
import { fieldReport } from "../../../reports/yield/fieldReport";
import { fieldHeadlines, gradeTone } from "../../../reports/yield/headlines";
import type { ScreenProps } from "../../../types/navigation";
import { useBasis } from "../BasisMenu";
import { PartialSeason } from "../PartialSeason";
import { ShareYield } from "../ShareYield";
import { useLedger, useLoadsBySeason } from "../useLedger";
import { useYieldSources } from "../useYieldSources";
import { useWaitingSeasons } from "../useWaitingSeasons";
import { BenchmarkCard } from "./BenchmarkCard";
import { CauseCard } from "./CauseCard";
import { LoadsCard } from "./LoadsCard";
import { MonitorsCard } from "./MonitorsCard";
import { useFieldGround } from "./useFieldGround";
import { WithheldCard } from "./WithheldCard";
import { WorkingsCard } from "./WorkingsCard";
import { YieldMapCard } from "./YieldMapCard";

interface Props {
  heading: string;
  account: FieldAccount;
  field: Field;
  season: Season;
}

const FieldHarvest = ({
  heading,
  account,
  field,
  season,
}: Props): ReactElement => {
  const { row, basis, figures, table, causes } = account;
  const sources = useYieldSources();
  const { format } = sources;
  const ground = useFieldGround(account, field, season);
  const waiting = useWaitingSeasons().has(season.id);

  return (
    <Screen
      title={heading}
      refresh={useRefresh()}
      actions={
        <ShareYield
          year={season.year}
          fieldName={rowName(row)}
          tables={[{ ...table, lines: [{ row, figures }] }]}
          makeReport={async () =>
            fieldReport(account, await ground.whenLoaded(), sources)
          }
        />
      }
    >
      <Card>
        <View style={shared.spread}>
          <View style={shared.fill}>
            <Text style={shared.name}>
              {table.crop} · {format.area(season.areaHa)}
            </Text>
            <Text style={shared.detail}>
              {stateLabel(row, format)} · {basisLabel(row.terms, basis, format)}
            </Text>
          </View>
          {row.grade && (
            <Pill label={GRADE_LABELS[row.grade]} tone={gradeTone(row.grade)} />
          )}
        </View>
        <Stats items={fieldHeadlines(account, format)} />
      </Card>
      {waiting && (
        <Notice tone="watch" icon="cloud-upload-outline">
          These figures count changes that are waiting to send.
        </Notice>
      )}
      <WithheldCard row={row} sources={sources} />
      {causes.map((cause, index) => (
        <CauseCard
          key={index}
          cause={cause}
          account={account}
          sources={sources}
        />
      ))}
      {causes.length === 0 &&
        (row.grade === "check" || row.grade === "off") && (
          <Notice>
            {gapClause(row, basis, sources)}. Neither the loads nor the other
            fields point to one cause.
          </Notice>
        )}
      {hasYieldReadings(row) && (
        <YieldMapCard ground={ground} season={season} />
      )}
      <BenchmarkCard account={account} format={format} />
      <WorkingsCard sums={workingsOf(row, basis, sources)} />
      <LoadsCard account={account} sources={sources} />
      <MonitorsCard row={row} wording={sources} />
    </Screen>
  );
};

export const FieldYieldScreen = ({
  route,
}: ScreenProps<"FieldYield">): ReactElement => {
  const { seasonId } = route.params;
  const season = useRecord("seasons", seasonId);
  const field = useRecord("fields", season?.fieldId);
  const ledger = useLedger();
  const loads = useLoadsBySeason().get(seasonId);
  const basis = useBasis();
  const partial = usePartialSeasons().ids.has(seasonId);
  const account = useMemo(() => {
    const row = ledger?.row(seasonId);
    return ledger && row && fieldAccount(ledger, row, loads ?? [], basis);
  }, [ledger, seasonId, loads, basis]);

  if (!season || !field || (ledger && !account && !partial))
    return <MissingRecord what="season" />;
  const heading = `${field.name} ${seasonLabel(season)}`;
  return account ? (
    <FieldHarvest
      heading={heading}
      account={account}
      field={field}
      season={season}
    />
  ) : (
    <Screen title={heading}>
      {partial ? <PartialSeason year={season.year} /> : <AwaitingSync />}
    </Screen>
  );
};
