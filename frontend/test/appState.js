import { AppState } from 'react-native';

const listeners = new Set();

// The preset's AppState mock cannot emit events.
AppState.addEventListener.mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function emitAppState(state) {
  for (const listener of [...listeners]) listener(state);
}
