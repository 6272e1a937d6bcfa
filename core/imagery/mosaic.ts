import { cellCentre, type Lattice, lonLatToCell } from "../grid/grid";
import {
  type Bands,
  type BandsOf,
  SCENE_CLASS,
  toBandValue,
  UNSEEN,
} from "./bands";

/** Any choice of bands that includes red, which tells where there is data. */
type SomeBands = Partial<Bands> & BandsOf<"red">;

const REFLECTANCE_BANDS = ["blue", "green", "red", "nir"] as const;

export const hasGaps = ({ red }: SomeBands): boolean => red.includes(UNSEEN);

/** Fills the cells of `image` that have no data from another scene of the same day, in place. */
export const fillGaps = (image: SomeBands, other: SomeBands): void => {
  for (let cell = 0; cell < image.red.length; cell++) {
    if (image.red[cell] !== UNSEEN || other.red[cell] === UNSEEN) continue;
    for (const name of REFLECTANCE_BANDS) {
      const band = image[name];
      const value = other[name]?.[cell];
      if (band)
        band[cell] = value
          ? toBandValue(value - other.black + image.black)
          : UNSEEN;
    }
    if (other.sceneClass) {
      image.sceneClass ??= new Uint16Array(image.red.length).fill(
        SCENE_CLASS.vegetation,
      );
    }
    if (image.sceneClass) {
      image.sceneClass[cell] =
        other.sceneClass?.[cell] ?? SCENE_CLASS.vegetation;
    }
  }
};

/** Brings a scene from a neighbouring UTM zone onto the field's lattice, by nearest pixel. */
export const resampleBands = <Chosen extends SomeBands>(
  bands: Chosen,
  from: Lattice,
  to: Lattice,
): Chosen => {
  const sources = Int32Array.from(
    { length: to.width * to.height },
    (_, cell) => {
      const [column, row] = lonLatToCell(from.placing, cellCentre(to, cell));
      return Math.floor(row) * from.width + Math.floor(column);
    },
  );
  const moved = { ...bands };
  for (const name of [...REFLECTANCE_BANDS, "sceneClass"] as const) {
    const band = bands[name];
    if (band)
      moved[name] = Uint16Array.from(sources, (at) => band[at] ?? UNSEEN);
  }
  return moved;
};
