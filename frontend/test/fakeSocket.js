/** A Socket.IO client for page tests. The test plays the server through `receive` and `onEmit`. */
export function createFakeSocket() {
  const listenersByEvent = new Map();
  const socket = {
    connected: false,
    /** Each `{ event, payload }` that the app emitted, oldest first. */
    emittedEvents: [],
    /** Set by a test: `(event, payload) => acknowledgement`. */
    onEmit: () => Promise.reject(new Error('socket.onEmit is not set')),
    receive: (event, payload) => listenersByEvent.get(event)?.forEach((listener) => listener(payload)),
    on: (event, listener) => listenersByEvent.set(event, [...(listenersByEvent.get(event) ?? []), listener]),
    off: (event, listener) =>
      listenersByEvent.set(
        event,
        listenersByEvent.get(event).filter((other) => other !== listener),
      ),
    timeout: () => socket,
    async emitWithAck(event, payload) {
      socket.emittedEvents.push({ event, payload });
      return socket.onEmit(event, payload);
    },
    connect() {
      socket.connected = true;
      socket.receive('connect');
    },
    disconnect() {
      socket.connected = false;
      socket.receive('disconnect');
    },
  };
  return socket;
}
