const { port1: nowhere } = new MessageChannel();
nowhere.close();

/** The memory behind the typed arrays in these values, at any depth, each once. */
export const buffersIn = (values: unknown[]): ArrayBuffer[] => {
  const buffers = new Set<ArrayBuffer>();
  const visit = (value: unknown): void => {
    if (ArrayBuffer.isView(value)) buffers.add(value.buffer as ArrayBuffer);
    else if (value && typeof value === "object")
      Object.values(value).forEach(visit);
  };
  values.forEach(visit);
  return [...buffers];
};

/**
 * Frees the typed arrays in these values now, by transferring their memory to a closed port. Every view of it becomes empty.
 * Left to the collector, each 64 MB of spent pixels costs a pass over the whole heap.
 */
export const release = (...values: unknown[]): void =>
  nowhere.postMessage(
    null,
    // Small Buffers share their memory with others.
    buffersIn(values).filter(({ byteLength }) => byteLength > Buffer.poolSize),
  );
