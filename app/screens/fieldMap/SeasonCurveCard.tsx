import { seasonCurve } from "@fencerow/core/grid/seasonCurve";
import type { Job } from "@fencerow/core/records/job";
import { calendarDaysBetween } from "@fencerow/core/units/dates";
import { min } from "d3-array";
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
  const { field, images, jobs, alerts, seasons } = sources;
  const { seasonId, seasonYear } = field;
  const seasonBefore = seasons.find(({ year }) => year === seasonYear - 1);

  const { curve, events } = useMemo(() => {
    const startDates = (chosen: Job[]): string[] =>
      chosen.flatMap(({ startedAt }) =>
        startedAt ? format.calendarDate(startedAt) : [],
      );
    const plantedIn = (id: string | undefined) =>
      min(
        startDates(
          jobs.filter((job) => job.seasonId === id && job.type === "planting"),
        ),
      );
    const curve = seasonCurve(images, {
      year: seasonYear,
      planted: plantedIn(seasonId),
      plantedYearBefore: plantedIn(seasonBefore?.id),
    });
    const on = (kind: CurveEvent["kind"], date: string): CurveEvent => ({
      kind,
      day: calendarDaysBetween(curve.start, date),
    });
    const events = [
      ...startDates(jobs.filter((job) => job.seasonId === seasonId)).map(
        (date) => on("job", date),
      ),
      ...alerts
        .filter(({ dismissedReason }) => !dismissedReason)
        .map(({ imageDate }) => on("alert", imageDate)),
    ];
    return { curve, events: events.filter(({ day }) => day >= 0) };
  }, [seasonId, seasonYear, seasonBefore?.id, images, jobs, alerts, format]);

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
        previous={
          curve.previous.length > 0 &&
          (seasonBefore
            ? `${seasonBefore.crop} ${seasonBefore.year}`
            : "A year earlier")
        }
        events={events}
      />
    </Card>
  );
};
