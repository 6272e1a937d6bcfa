/**
 * The whole map page. `npm run build:map` writes it to dist/html.js.
 * @public
 */
export declare const MAP_HTML: string;

/**
 * Each base tile's JSON. They would make the page seven times as long, and a map of a field needs none.
 * @public
 */
export declare const BASE_TILES: Record<string, string>;
