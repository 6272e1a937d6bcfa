export const CHART_TYPE_SIZE = 11;

const NAME_LETTERS = 16;
const LETTER_WIDTH = CHART_TYPE_SIZE * 0.56;
const GAP = 4;

interface Spot {
  x: number;
  y: number;
  radius: number;
  name?: string;
}

export interface PlacedText {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor: "start" | "middle" | "end";
}

const SHARE_BEFORE_ANCHOR = { start: 0, middle: 0.5, end: 1 };

const shorten = (name: string): string => {
  const letters = [...name];
  return letters.length > NAME_LETTERS
    ? `${letters.slice(0, NAME_LETTERS - 1).join("")}…`
    : name;
};

/** Sets each name by its dot where it covers nothing, and leaves it out where it would. */
export const dotNames = (
  spots: readonly Spot[],
  [left, right]: [number, number],
): PlacedText[] => {
  const taken = spots.map(({ x, y, radius }) => ({
    from: x - radius,
    to: x + radius,
    y,
  }));
  return spots.flatMap((spot): PlacedText[] => {
    if (!spot.name) return [];
    const text = shorten(spot.name);
    const length = text.length * LETTER_WIDTH;
    const reach = spot.radius + GAP;
    const places = [
      ["start", spot.x + reach, spot.y],
      ["end", spot.x - reach, spot.y],
      ["middle", spot.x, spot.y - reach - GAP],
      ["middle", spot.x, spot.y + reach + GAP],
    ] as const;

    for (const [anchor, x, y] of places) {
      const from = x - length * SHARE_BEFORE_ANCHOR[anchor];
      const to = from + length;
      const covers = taken.some(
        (box) =>
          from < box.to &&
          box.from < to &&
          Math.abs(box.y - y) < CHART_TYPE_SIZE,
      );
      if (covers || from < left || to > right) continue;
      taken.push({ from, to, y });
      return [{ text, x, y: y + CHART_TYPE_SIZE / 3, anchor }];
    }
    return [];
  });
};
