import { BinEditorScreen } from "../../screens/grain/BinEditorScreen";
import { LoadEditorScreen } from "../../screens/grain/LoadEditorScreen";
import { MarketsScreen } from "../../screens/markets/MarketsScreen";
import { WeatherScreen } from "../../screens/weather/WeatherScreen";
import type { ScreenTable } from "../../types/navigation";

export const grainScreens = {
  LoadEditor: LoadEditorScreen,
  BinEditor: BinEditorScreen,
  Weather: WeatherScreen,
  Markets: MarketsScreen,
} satisfies ScreenTable;
