import { CURVE_DAYS, seasonCurve } from "@fencerow/core/grid/seasonCurve";
import { calendarDaysBetween } from "@fencerow/core/units/dates";
import { type ReactElement, useCallback, useMemo } from "react";
import { Text } from "react-native";
import { Card } from "../../components/Card";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { pickedImage, picksFor } from "../../layers/picks";
import { CurveChart } from "./CurveChart";
import { CurveKey } from "./CurveKey";
import type { CurveEvent } from "./curveMarks";
import type { SelectionProps } from "./selectionProps";

export const SeasonCurveCard = ({
  sources,
  selection,
  onChange,
}: SelectionProps): ReactElement | null => {
  const format = useFormat();
  const { field, images, jobs, alerts } = sources;

  const { curve, events } = useMemo(() => {
    const worked = jobs.flatMap((job) =>
      job.startedAt && job.seasonId === field.seasonId
        ? { ...job, date: format.calendarDate(job.startedAt) }
        : [],
    );
    const curve = seasonCurve(
      images,
      field.seasonYear,
      worked.filter(({ type }) => type === "planting").map(({ date }) => date),
    );
    const on = (kind: CurveEvent["kind"], date: string): CurveEvent => ({
      kind,
      day: calendarDaysBetween(curve.start, date),
    });
    const events = [
      ...worked.map(({ date }) => on("job", date)),
      ...alerts
        .filter(({ dismissedReason }) => !dismissedReason)
        .map(({ imageDate }) => on("alert", imageDate)),
    ];
    return {
      curve,
      events: events.filter(({ day }) => day >= 0 && day <= CURVE_DAYS),
    };
  }, [field.seasonId, field.seasonYear, images, jobs, alerts, format]);

  const showsImage = picksFor(selection, sources).image !== undefined;
  const pick = useCallback(
    (date: string) => onChange(showsImage ? { date } : { date, kind: "index" }),
    [onChange, showsImage],
  );

  if (curve.current.length + curve.previous.length < 2) return null;
  const image = pickedImage(images, selection.date);

  return (
    <Card
      title="Season curve"
      aside={
        image?.meanIndex != null &&
        !image.cloudy && (
          <Text style={[shared.detail, shared.figures]}>
            {format.number(image.meanIndex, 2)} on {format.day(image.date)}
          </Text>
        )
      }
    >
      <CurveChart
        curve={curve}
        events={events}
        date={image?.date}
        onPick={pick}
      />
      <CurveKey
        current={`${field.crop} ${field.seasonYear}`}
        hasPrevious={curve.previous.length > 0}
        events={events}
      />
    </Card>
  );
};
