import { kml } from "@tmcw/togeojson";
import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import { type Feature, tooManyShapes } from "./features";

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
  // Google Earth accepts "lon, lat", so files have it.
  for (const list of document.getElementsByTagName("coordinates"))
    list.textContent = list
      .textContent!.replace(/\s+/g, " ")
      .replace(/ ?, ?/g, ",");
  return kml(document).features.filter(
    ({ properties }) => !properties?.["@geometry-type"],
  );
};
