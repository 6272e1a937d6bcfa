import type { Refusal } from "@fencerow/core/api/envelopes";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import {
  daysAhead,
  hoursAhead,
  isDueForRefresh,
  type Weather,
  WEATHER_FRESH_FOR_MS,
  weatherSchema,
} from "@fencerow/core/weather/forecast";
import { useEffect } from "react";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { useRecord } from "../../hooks/useRecords";
import { useReply } from "../../hooks/useReply";

export interface FieldWeather {
  /** Without the hours and days that have passed since it was fetched. */
  weather: Weather | undefined;
  /** Why there is no weather to show, or why it is stale. */
  error: Refusal | null;
  now: number;
  refresh(): Promise<void>;
}

export const useFieldWeather = (
  fieldId: string | null | undefined,
): FieldWeather => {
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const field = useRecord("fields", fieldId);
  const { data, stale, error, refresh } = useReply(
    field ? `/fields/${field.id}/weather` : null,
    weatherSchema,
    {
      maxAgeMs: WEATHER_FRESH_FOR_MS,
      // An edit may have moved the field.
      version: field?.editedAt,
    },
  );

  // What the server hands over may be most of half an hour old already.
  const fetchedAt = data?.fetchedAt;
  useEffect(() => {
    if (fetchedAt && isDueForRefresh(fetchedAt, now)) void refresh();
  }, [fetchedAt, now, refresh]);

  const weather = data && {
    ...data,
    stale: stale || data.stale,
    hourly: hoursAhead(data.hourly, now),
    daily: daysAhead(data.daily, format.calendarDate(now)),
  };
  return { weather, error, now, refresh };
};
