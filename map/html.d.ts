/**
 * The whole map page. `npm run build:map` writes it to dist/html.js.
 * @public
 */
export declare const MAP_HTML: string;
