const POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** The nearest of eight compass points, from degrees clockwise of north. */
export const compassPoint = (degrees: number): string =>
  POINTS[Math.round(degrees / 45) % POINTS.length]!;
