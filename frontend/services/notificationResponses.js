import isEqual from 'fast-deep-equal';

/**
 * Delivers each notification response once to every listener. connect(emit) runs at the first subscription.
 * Delivery is deferred by one task, so every effect of that render receives the response that launched the app.
 */
export function createResponseEmitter(connect) {
  const listeners = new Set();
  let isConnected = false;
  let lastResponse = null;

  function emit(response) {
    // The launch response can arrive twice: as the stored last response and as an event.
    if (isEqual(response, lastResponse)) return;
    lastResponse = response;
    setTimeout(() => [...listeners].forEach((listener) => listener(response)));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (!isConnected) {
        isConnected = true;
        connect(emit);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
