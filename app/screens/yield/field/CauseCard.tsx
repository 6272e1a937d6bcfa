import type { Cause } from "@fencerow/core/yield/causes";
import { causeInWords } from "@fencerow/core/yield/causeWords";
import type { FieldAccount } from "@fencerow/core/yield/fieldAccount";
import type { FieldYield } from "@fencerow/core/yield/fieldYield";
import type { ReactElement, ReactNode } from "react";
import { ActionButton } from "../../../components/ActionButton";
import { useStack } from "../../../navigation/useStack";
import type { YieldSources } from "../../../reports/yield/sources";
import { FieldLink } from "../FieldLink";
import { Finding } from "./Finding";
import { LoadLine } from "./LoadLine";

const MOST_FIELDS = 4;

interface Props {
  cause: Cause;
  account: FieldAccount;
  sources: YieldSources;
}

export const CauseCard = ({
  cause,
  account: { row, basis },
  sources,
}: Props): ReactElement => {
  const stack = useStack();
  const link = (other: FieldYield): ReactElement => (
    <FieldLink
      key={other.season.id}
      row={other}
      basis={basis}
      format={sources.format}
    />
  );

  const recordsConcerned = (): ReactNode => {
    switch (cause.kind) {
      case "duplicate":
        return cause.loads.map((load) => (
          <LoadLine key={load.id} load={load} sources={sources} />
        ));
      case "other_field":
        return link(cause.other);
      case "combine":
        return cause.calibration.rows
          .filter((other) => other !== row)
          .slice(0, MOST_FIELDS)
          .map(link);
      case "whole_loads":
        return (
          <ActionButton
            look="outline"
            label="Check the loads"
            onPress={() =>
              stack.navigate("FieldLoads", { seasonId: row.season.id })
            }
          />
        );
    }
  };

  return (
    <Finding
      tone="watch"
      icon="lightbulb-on-outline"
      {...causeInWords(cause, row, basis, sources)}
    >
      {recordsConcerned()}
    </Finding>
  );
};
