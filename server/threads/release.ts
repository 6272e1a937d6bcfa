const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Frees the memory behind these arrays now, by transferring it to a closed port. Every view of it becomes empty.
 * Left to the collector, each 64 MB of spent pixels costs a pass over the whole heap.
 */
export const release = (...arrays: (ArrayBufferView | null)[]): void => {
  const buffers = arrays.flatMap((array) => (array?.buffer as ArrayBuffer) ?? []);
  nowhere.postMessage(null, [...new Set(buffers)]);
};
