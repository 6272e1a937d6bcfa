interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Keeps one call of `run` in flight, and gives the next one all that arrived meanwhile. */
export const grouped = <Item, Result>(
  run: (items: Item[]) => Promise<Result>,
): ((item: Item) => Promise<Result>) => {
  const waiting: Waiting<Item, Result>[] = [];
  let running = false;

  const drain = async () => {
    while (waiting.length > 0) {
      const group = waiting.splice(0);
      try {
        const result = await run(group.map(({ item }) => item));
        for (const { resolve } of group) resolve(result);
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    running = false;
  };

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!running) setImmediate(drain);
      running = true;
    });
};
