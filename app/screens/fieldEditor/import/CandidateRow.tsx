import { joinWords } from "@fencerow/core/labels/text";
import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { TickRow } from "../../../components/TickRow";
import { useFormat } from "../../../hooks/useFormat";
import { ShapeOutline } from "./ShapeOutline";
import type { Candidate } from "./useCandidates";

interface Props {
  candidate: Candidate;
  onPress: () => void;
}

export const CandidateRow = ({ candidate, onPress }: Props): ReactElement => {
  const format = useFormat();
  const { name, boundary, areaHa, problem, doubt, ticked } = candidate;
  const holes = (boundary?.coordinates.length ?? 0) - 1;
  const detail = joinWords(
    areaHa && format.area(areaHa),
    holes > 0 && format.count(holes, "hole"),
    problem ?? doubt,
  );
  return (
    <Card>
      {boundary ? (
        <TickRow
          title={name}
          detail={detail}
          leading={<ShapeOutline boundary={boundary} />}
          ticked={ticked}
          onPress={onPress}
        />
      ) : (
        <ListRow
          icon="alert-circle-outline"
          tone="alert"
          title={name}
          detail={detail}
        />
      )}
    </Card>
  );
};
