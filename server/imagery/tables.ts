import type { PixelLattice } from "@fencerow/core/imagery/sceneWindow";
import type { Generated } from "kysely";
import type { Json } from "../database/columns";

export interface ImageRow {
  fieldId: string;
  date: string;
  boundaryNumber: number;
  sceneIds: string;
  /** Judged ahead of the dates before it, so with no baseline. Detection judges it again. */
  provisional: boolean;
  version: string;
  credit: string;
  clearPct: number;
  cloudy: boolean;
  meanIndex: number | null;
  /** A grid file. Null for a day whose scenes turned out to miss the field. */
  indexGrid: Uint8Array | null;
  /** Null for an old or cloudy image until it is first opened. */
  colourGrid: Uint8Array | null;
}

export interface ImageryTables {
  imageryWatches: {
    fieldId: string;
    farmId: string;
    /** Goes up with each new boundary, so that images of an earlier one can be told. */
    boundaryNumber: Generated<number>;
    /** The lattice that every date of this boundary is read on. */
    pixels: Json<PixelLattice> | null;
    requests: Generated<number>;
    answered: Generated<number>;
    failed: Generated<boolean>;
    /** Null until detection has been through this boundary once. */
    checkedAt: string | null;
  };
  fieldImages: ImageRow;
}
