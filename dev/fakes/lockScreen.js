import { createFakeState } from './createFakeState.js';

/**
 * `content` is what the lock screen shows, or null. With isAllowed false it acts as an iPhone with
 * Live Activities off; with requiresNotificationPermission true, as an Android phone.
 */
export function createFakeLockScreen() {
  const state = createFakeState({
    content: null,
    isAllowed: true,
    requiresNotificationPermission: false,
  });

  return {
    state,
    requiresNotificationPermission: () => state.get().requiresNotificationPermission,
    async show(content) {
      const { isAllowed } = state.get();
      state.set({ content: isAllowed ? content : null });
      return isAllowed;
    },
    hide: async () => state.set({ content: null }),
  };
}
