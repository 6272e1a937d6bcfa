const repeat = <Value>(length: number, value: (index: number) => Value) =>
  Array.from({ length }, (_, index) => value(index));
const localTime = (hour: number) =>
  new Date(Date.UTC(2026, 6, 23, hour)).toISOString().slice(0, 16);

/** An Open-Meteo reply made at 14:15 on 23 July 2026, five hours behind UTC. The wind is the hour of the day. */
export const forecastReply = () => ({
  utc_offset_seconds: -18_000,
  current_units: {
    temperature_2m: "°C",
    wind_speed_10m: "km/h",
    weather_code: "wmo code",
  },
  current: {
    time: "2026-07-23T14:15",
    temperature_2m: 23,
    wind_speed_10m: 9,
    weather_code: 2,
  },
  hourly_units: {
    temperature_2m: "°C",
    wind_speed_10m: "km/h",
    precipitation_probability: "%",
  },
  hourly: {
    time: repeat(168, localTime),
    temperature_2m: repeat(168, () => 20),
    wind_speed_10m: repeat(168, (hour) => hour % 24),
    precipitation_probability: repeat(168, () => 10),
  },
  daily_units: { temperature_2m_max: "°C" },
  daily: {
    time: repeat(7, (day) => localTime(day * 24).slice(0, 10)),
    temperature_2m_max: repeat(7, () => 26),
  },
});
