import { createFakeState } from './createFakeState.js';

/** Set `incomingLink` to { url } to open a link in the app; before launch, for a cold start. */
export function createFakeLinks() {
  const state = createFakeState({ incomingLink: null, openedUrls: [], settingsOpenCount: 0 });

  return {
    state,
    subscribe(listener) {
      function deliverLink() {
        const { incomingLink } = state.get();
        if (!incomingLink) return;
        state.set({ incomingLink: null });
        listener(incomingLink.url);
      }
      deliverLink();
      return state.subscribe(deliverLink);
    },
    openUrl: async (url) => state.set({ openedUrls: [...state.get().openedUrls, url] }),
    openSettings: async () => state.set({ settingsOpenCount: state.get().settingsOpenCount + 1 }),
  };
}
