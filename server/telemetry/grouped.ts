interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Enough items to be worth a call of their own. */
export const FULL_GROUP = 32;

/** Gives each call of `run` all that arrived during the one before. A full group doesn't wait, while `maxInFlight` allows. */
export const grouped = <Item, Result>(
  run: (items: Item[]) => Promise<Result>,
  maxInFlight: number,
): ((item: Item) => Promise<Result>) => {
  const waiting: Waiting<Item, Result>[] = [];
  let inFlight = 0;

  const runIfDue = async () => {
    const enough = inFlight === 0 ? 1 : FULL_GROUP;
    if (waiting.length < enough || inFlight === maxInFlight) return;
    const group = waiting.splice(0);
    inFlight++;
    try {
      const result = await run(group.map(({ item }) => item));
      for (const { resolve } of group) resolve(result);
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    inFlight--;
    void runIfDue();
  };

  return (item) =>
    new Promise((resolve, reject) => {
      const count = waiting.push({ item, resolve, reject });
      if (count === 1) setImmediate(runIfDue);
      if (count >= FULL_GROUP) void runIfDue();
    });
};
