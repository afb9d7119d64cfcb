// The web build fetches no tiles; the SVG view draws the route there.
export const hasTileMap = false;

export const TileMap = (): null => null;
