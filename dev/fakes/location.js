import { createFakeState } from './createFakeState.js';

const FIX_INTERVAL_MS = 30_000;
const PRECISE_ACCURACY_METERS = 8;
const APPROXIMATE_ACCURACY_METERS = 2000;

/**
 * `promptAnswer` is the rider's answer to the system prompt, and a null `point` gives no fix. As on
 * a phone, the app reads a changed `permission` when it returns to the foreground.
 */
export function createFakeLocation({ clock }) {
  const state = createFakeState({
    permission: 'undetermined',
    promptAnswer: 'granted',
    point: null,
    isPrecise: true,
    fixAgeMs: 0,
  });

  async function getPermission() {
    const { permission, isPrecise } = state.get();
    return { status: permission, isPrecise };
  }

  return {
    state,
    getPermission,
    requestPermission() {
      const { permission, promptAnswer } = state.get();
      if (permission === 'undetermined' || permission === 'denied')
        state.set({ permission: promptAnswer });
      return getPermission();
    },
    watchPosition(listener) {
      function emitFix() {
        const { permission, point, isPrecise, fixAgeMs } = state.get();
        if (permission !== 'granted' || !point) return;
        const accuracyMeters = isPrecise ? PRECISE_ACCURACY_METERS : APPROXIMATE_ACCURACY_METERS;
        listener({
          lat: point.lat,
          lon: point.lon,
          accuracyMeters,
          fixedAt: clock.now() - fixAgeMs,
        });
      }

      emitFix();
      const timer = setInterval(emitFix, FIX_INTERVAL_MS);
      const unsubscribe = state.subscribe(emitFix);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
