import { polygonBounds } from "../geometry/shapes";
import { latticeOver } from "../grid/derive";
import { cellCentre, NO_DATA, polygonMask } from "../grid/grid";

/** One row of cells, about 10 m each. */
export const rowGrid = (...values) => ({
  width: values.length,
  height: 1,
  placing: [-98, 1.4e-4, 0, 50, 0, -0.9e-4],
  values: Float32Array.from(values),
});

/** A grid over a field, holding `valueAt([lon, lat])` in each cell whose centre is inside. */
export const fieldGrid = (boundary, valueAt, edge = 100) => {
  const lattice = latticeOver(polygonBounds(boundary), edge, edge);
  const values = Float32Array.from(
    polygonMask(lattice, boundary),
    (inside, cell) => (inside ? valueAt(cellCentre(lattice, cell)) : NO_DATA),
  );
  return { ...lattice, values };
};
