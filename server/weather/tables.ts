import type { Forecast } from "@fencerow/core/weather/forecast";
import type { Json } from "../database/columns";

export interface WeatherTables {
  weatherCache: {
    fieldId: string;
    /** What the feed was asked, so a field that is moved doesn't keep another place's weather. */
    place: string;
    fetchedAt: string;
    payload: Json<Forecast>;
  };
}
