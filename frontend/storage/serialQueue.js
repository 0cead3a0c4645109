/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return (operation) => {
    const result = tail.then(operation);
    // The caller receives the rejection through result.
    tail = result.catch(() => {});
    return result;
  };
}
