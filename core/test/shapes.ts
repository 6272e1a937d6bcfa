export const ring = (
  west: number,
  south: number,
  east: number,
  north: number,
) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export const polygon = (...coordinates: number[][][]) => ({
  type: "Polygon",
  coordinates,
});

/** 79.738 ha in Manitoba. */
export const squareField = polygon(ring(-98, 50, -97.99, 50.01));

/** The same field less a pond: 76.549 ha. */
export const pondField = polygon(
  ring(-98, 50, -97.99, 50.01),
  ring(-97.996, 50.004, -97.994, 50.006),
);
