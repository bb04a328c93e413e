/**
 * A clock that can be set and paused. The dev server owns one, and the previews copy its reading.
 * `startsAt` is in epoch ms.
 */
export function createMovableClock({ startsAt = Date.now(), isPaused = false } = {}) {
  let anchor = { now: startsAt, isPaused, systemTime: Date.now() };

  const now = () => anchor.now + (anchor.isPaused ? 0 : Date.now() - anchor.systemTime);
  const getReading = () => ({ now: now(), isPaused: anchor.isPaused });

  function setReading(changes) {
    anchor = { ...getReading(), ...changes, systemTime: Date.now() };
  }

  return { now, getReading, setReading, advance: (ms) => setReading({ now: now() + ms }) };
}
