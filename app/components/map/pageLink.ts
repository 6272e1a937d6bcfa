import type { Grid } from "@fencerow/core/grid/grid";
import type { Scene, SceneLayer, ToPage } from "@fencerow/map/protocol";
import isEqual from "fast-deep-equal";
import { gridText } from "../../layers/gridText";

/** A grid is known by its identity, so pass the same object for as long as it is the same grid. */
export interface MapLayer extends Omit<SceneLayer, "gridId"> {
  grid: Grid;
}

export interface MapContent extends Omit<Scene, "layers"> {
  layers: readonly MapLayer[];
}

export interface PageLink {
  show(content: MapContent): void;
  /** Has the page paint a layer ahead of its being shown. */
  ready(layer: MapLayer): void;
}

/** About 24 MB in the page, with their pictures. */
const CELLS_KEPT_IN_PAGE = 3_000_000;

/** Keeps one loaded page up to date. Each grid crosses once, and only the parts that changed are sent. */
export const createPageLink = (send: (message: ToPage) => void): PageLink => {
  // In the order of last use.
  const gridIds = new Map<Grid, number>();
  let lastId = 0;
  let cells = 0;
  let shown: Partial<Scene> = {};

  const idOf = (grid: Grid): number => {
    let id = gridIds.get(grid);
    if (id === undefined) {
      id = ++lastId;
      cells += grid.values.length;
      send({ type: "grid", id, file: gridText(grid) });
    }
    gridIds.delete(grid);
    gridIds.set(grid, id);
    return id;
  };

  const inPage = ({ grid, ...layer }: MapLayer): SceneLayer => ({
    ...layer,
    gridId: idOf(grid),
  });

  const forgetOldest = (inUse: readonly MapLayer[]): void => {
    for (const [grid, id] of gridIds) {
      if (
        cells <= CELLS_KEPT_IN_PAGE ||
        inUse.some((layer) => layer.grid === grid)
      )
        return;
      gridIds.delete(grid);
      cells -= grid.values.length;
      send({ type: "forgetGrid", id });
    }
  };

  const show: PageLink["show"] = (content) => {
    const scene: Scene = {
      ...content,
      layers: content.layers.map(inPage),
    };
    const changes = Object.entries(scene).filter(
      ([part, value]) => !isEqual(value, shown[part as keyof Scene]),
    );
    shown = scene;
    if (changes.length > 0)
      send({ type: "scene", changes: Object.fromEntries(changes) });
    forgetOldest(content.layers);
  };

  return {
    show,
    ready: (layer) => send({ type: "paint", layer: inPage(layer) }),
  };
};
