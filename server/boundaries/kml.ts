import { IMPORT_LIMITS } from "@fencerow/core/api/boundaries";
import { kml } from "@tmcw/togeojson";
import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import { type Feature, tooManyPoints, tooManyShapes } from "./features";

/** Room for every shape to have 50 attributes. Building a larger tree would hold up the server. */
const MAX_TAGS = 250_000;

const parser = new DOMParser({
  locator: false,
  onError: onErrorStopParsing,
  // ArcGIS uses this prefix without declaring it.
  xmlns: { xsi: "http://www.w3.org/2001/XMLSchema-instance" },
});

export const readKml = (bytes: Buffer): Feature[] => {
  const declaration = bytes.toString("latin1", 0, 100);
  const [, encoding] = /encoding=["']([\w-]+)/.exec(declaration) ?? [];
  const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  if (text.split("<", MAX_TAGS).length === MAX_TAGS) throw tooManyShapes();

  const unprefixed = text.trim().replace(/<(\/?)(kml|ns\d):/g, "<$1");
  const document = parser.parseFromString(unprefixed, "text/xml");
  let pointsLeft: number = IMPORT_LIMITS.points;
  for (const list of document.getElementsByTagName("coordinates")) {
    // Google Earth accepts "lon, lat, 0", which makes up to five words of a point.
    const words = list.textContent!.trim().split(/\s+/, 5 * (pointsLeft + 1));
    list.textContent = words.join(" ").replace(/ , ?|, /g, ",");
    pointsLeft -= list.textContent.split(" ", pointsLeft + 1).length;
    if (pointsLeft < 0) throw tooManyPoints();
  }
  return kml(document).features.filter(
    ({ properties }) => !properties?.["@geometry-type"],
  );
};
