import { createFakeState } from './createFakeState.js';

/**
 * Stands in for the system's notification center. State:
 * - permission: 'undetermined', 'granted' or 'denied'; promptAnswer: what a request turns it into
 * - requiresExactAlarmOptIn, exactAlarmSettingsOpenCount
 * - pending: [{ id, channel, title, body, url, fireAt }], soonest first
 * - delivered: the same with deliveredAt, oldest first
 * - tapped: set it to a delivered notification to tap it; before launch, for a cold start
 */
export function createFakeNotifications({ clock }) {
  const state = createFakeState({
    permission: 'undetermined',
    promptAnswer: 'granted',
    requiresExactAlarmOptIn: false,
    exactAlarmSettingsOpenCount: 0,
    pending: [],
    delivered: [],
    tapped: null,
  });
  let timer;

  /** Delivers what the clock has passed. Call it after moving the clock by a jump. */
  function deliverDue() {
    const now = clock.now();
    const { pending, delivered, permission } = state.get();
    const due = pending.filter(({ fireAt }) => fireAt <= now);
    if (due.length > 0) {
      const shown = permission === 'granted' ? due : [];
      state.set({
        pending: pending.slice(due.length),
        delivered: [...delivered, ...shown.map((item) => ({ ...item, deliveredAt: item.fireAt }))],
      });
    }
    clearTimeout(timer);
    const next = pending[due.length];
    if (next) timer = setTimeout(deliverDue, next.fireAt - now);
  }

  function replacePending(id, replacements) {
    deliverDue();
    const others = state.get().pending.filter((item) => item.id !== id);
    state.set({ pending: [...others, ...replacements].sort((a, b) => a.fireAt - b.fireAt) });
    deliverDue();
  }

  return {
    state,
    deliverDue,
    schedule: async (notification) =>
      replacePending(notification.id, [
        { ...notification, fireAt: notification.fireAt ?? clock.now() },
      ]),
    cancel: async (id) => replacePending(id, []),

    subscribeToDeliveries: (listener) =>
      state.subscribe(({ delivered }, previous) =>
        delivered.slice(previous.delivered.length).forEach(({ channel }) => listener(channel)),
      ),

    async getPendingIds() {
      deliverDue();
      return state.get().pending.map(({ id }) => id);
    },

    getPermission: async () => state.get().permission,

    async requestPermission() {
      const { permission, promptAnswer } = state.get();
      if (permission === 'undetermined') state.set({ permission: promptAnswer });
      return state.get().permission;
    },

    requiresExactAlarmOptIn: () => state.get().requiresExactAlarmOptIn,
    openExactAlarmSettings: async () =>
      state.set({ exactAlarmSettingsOpenCount: state.get().exactAlarmSettingsOpenCount + 1 }),

    subscribeToLinks(listener) {
      function deliverTap() {
        const { tapped } = state.get();
        if (!tapped) return;
        state.set({ tapped: null });
        listener(tapped.url);
      }
      deliverTap();
      return state.subscribe(deliverTap);
    },
  };
}
