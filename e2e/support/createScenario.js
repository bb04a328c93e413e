import { MINUTE_MS } from '../../src/config/constants.js';

/** Scripts the simulator, and keeps the clocks of `devices` equal to the server's. */
export function createScenario({ control, clock, url }, devices) {
  async function applyChange(pendingState, elapsedMs = 0) {
    const state = await pendingState;
    for (const device of devices) await device.syncClock(elapsedMs);
    return state;
  }

  async function advanceTime(ms) {
    // A response that arrived after the jump would count as fresh, and its poll would be skipped.
    await Promise.all(devices.map((device) => device.waitForRequests()));
    return applyChange(control.advanceClock(ms), ms);
  }

  async function fetchJson(path) {
    const response = await fetch(`${url}${path}`);
    if (!response.ok) throw new Error(`GET ${path} answered ${response.status}`);
    return response.json();
  }

  return {
    getNow: clock.now,
    advanceTime,
    fetchJson,

    /** Advances in steps until the async `isDone` returns true. */
    async advanceUntil(isDone, { stepMs = MINUTE_MS, limitMs = 120 * MINUTE_MS } = {}) {
      for (let elapsedMs = 0; !(await isDone()); elapsedMs += stepMs) {
        if (elapsedMs >= limitMs) throw new Error(`isDone is still false after ${limitMs} ms`);
        await advanceTime(stepMs);
      }
    },

    /** Resolves to the event, with its id. The app sees the change at its next refresh. */
    addEvent: async (event) => (await applyChange(control.addEvent(event))).events.at(-1),
    removeEvent: (event) => applyChange(control.removeEvent(event.id)),
    updateSettings: (settings) => applyChange(control.updateSettings(settings)),

    fetchDepartures: async (stopId) =>
      (await fetchJson(`/v1/departures?stopIds=${stopId}`)).departures,
  };
}
