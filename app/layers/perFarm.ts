import type { FarmServices } from "../services/farmServices";

/** Memory that belongs to the open farm, and goes when its member signs out. */
export const perFarm = <Value>(
  make: () => Value,
): ((services: FarmServices) => Value) => {
  const values = new WeakMap<FarmServices, Value>();
  return (services) => {
    if (!values.has(services)) values.set(services, make());
    return values.get(services)!;
  };
};
