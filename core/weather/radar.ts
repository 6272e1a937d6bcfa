/** A square of the usual XYZ web map. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** About 1 km a pixel, which is what radar composites hold. The map stretches it further in. */
export const RADAR_MAX_ZOOM = 7;

export const tileAddress = (template: string, tile: Tile): string =>
  template.replace(/\{([zxy])\}/g, (_match, part: keyof Tile) =>
    String(tile[part]),
  );
