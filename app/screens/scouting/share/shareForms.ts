import type { IconName } from "../../../components/Icon";
import type { ShareForm } from "../../../reports/scouting/scoutingExport";

interface FormChoice {
  value: ShareForm;
  label: string;
  purpose: string;
  symbol: IconName;
}

export const SHARE_FORMS: readonly FormChoice[] = [
  {
    value: "pdf",
    label: "PDF",
    purpose: "A report with map and photos",
    symbol: "file-pdf-box",
  },
  {
    value: "text",
    label: "Text",
    purpose: "Plain words for a message",
    symbol: "message-text-outline",
  },
  {
    value: "csv",
    label: "CSV",
    purpose: "A table for a spreadsheet",
    symbol: "table",
  },
  {
    value: "geojson",
    label: "GeoJSON",
    purpose: "Points for GIS software",
    symbol: "map-marker-multiple-outline",
  },
  {
    value: "kml",
    label: "KML",
    purpose: "Pins for a map app",
    symbol: "earth",
  },
];
