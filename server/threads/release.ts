const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Frees the memory behind the typed arrays among these values now, by transferring it to a closed port. Every view of it becomes empty.
 * Left to the collector, each 64 MB of spent pixels costs a pass over the whole heap.
 */
export const release = (...values: unknown[]): void => {
  const buffers = values
    .filter(ArrayBuffer.isView)
    .map(({ buffer }) => buffer as ArrayBuffer);
  nowhere.postMessage(null, [...new Set(buffers)]);
};
