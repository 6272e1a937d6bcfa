import type { Bounds } from "@fencerow/core/geometry/shapes";
import type { Band, BandsOf } from "@fencerow/core/imagery/bands";
import type {
  PixelLattice,
  SceneWindow,
} from "@fencerow/core/imagery/sceneWindow";

export interface Scene {
  /** Names these exact pixels: a date is judged again when its ids change. */
  id: string;
  takenAt: Date;
  bounds: Bounds;
  /** Of the whole scene. It only ranks backdrops; a field's cloud is judged by its own pixels. */
  cloudPct: number | null;
  lattice: () => Promise<PixelLattice>;
  /**
   * The value at the centre of each cell. The window is in the scene's own system,
   * but may reach past the scene, and a wide view has cells larger than the scene's.
   * The arrays become the caller's, to change and to free. They may share one buffer.
   */
  read: <Wanted extends Band>(
    window: SceneWindow,
    bands: readonly Wanted[],
  ) => Promise<BandsOf<Wanted>>;
}

export interface SceneQuery {
  bounds: Bounds;
  from: Date;
  to: Date;
}

export interface ImageryFeed {
  /** Shown on every map and report made from these scenes. */
  credit: string;
  /** Each scene once, in any order. */
  search: (query: SceneQuery) => Promise<Scene[]>;
}
