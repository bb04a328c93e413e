import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

const matchesEvent = (event, fields) =>
  Object.entries(fields).every(([name, value]) => event[name] === value);

/** Follows the dev server's state. `state` is null until the first answer. */
export function useScenario(preview) {
  const { control } = preview;
  const [state, setState] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    // Polling also follows a clock that another window has moved.
    async function loadState() {
      try {
        const nextState = await control.getState();
        preview.setClock(nextState.clock);
        setState(nextState);
        setError(null);
      } catch (loadError) {
        setError(loadError);
      }
    }
    loadState();
    const timer = setInterval(loadState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [control, preview]);

  /** Awaits a call of `control`, then lets the app see its effect at once through `notifyApp`. */
  async function applyChange(pendingState, notifyApp = preview.refreshApp) {
    try {
      const nextState = await pendingState;
      preview.setClock(nextState.clock);
      setState(nextState);
      notifyApp();
    } catch (changeError) {
      setError(changeError);
    }
  }

  const findEvent = (fields) => state.events.find((event) => matchesEvent(event, fields));

  function toggleEvent(fields) {
    const event = findEvent(fields);
    return applyChange(event ? control.removeEvent(event.id) : control.addEvent(fields));
  }

  /** Starts a detour that the app learns of by push or, without that, at its next poll. */
  function pushDetour(routeId) {
    const detour = { type: 'detour', routeId };
    return applyChange(findEvent(detour) ? control.getState() : control.addEvent(detour), () =>
      preview.services.push.state.set({ message: detour }),
    );
  }

  return {
    state,
    error,
    toggleEvent,
    pushDetour,
    hasEvent: (fields) => Boolean(findEvent(fields)),
    advanceClock: (ms) => applyChange(control.advanceClock(ms)),
    setClockPaused: (isPaused) => applyChange(control.setClockPaused(isPaused)),
    removeEvent: (eventId) => applyChange(control.removeEvent(eventId)),
    updateSettings: (settings) => applyChange(control.updateSettings(settings)),
    reset: () => applyChange(control.reset()),
  };
}
