/** A clock that stands still until `set` moves it. */
export function createFakeClock(startTime) {
  let time = new Date(startTime);
  return {
    now: () => new Date(time),
    set(newTime) {
      time = new Date(newTime);
    },
  };
}
