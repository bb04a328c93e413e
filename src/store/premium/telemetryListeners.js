import { api, sendMutation } from '../api.js';
import { appBackgrounded } from '../appSlice.js';
import { selectSettings } from '../boards/settingsSlice.js';
import { TELEMETRY_EVENTS } from './telemetryEvents.js';
import { countsDequeued, eventsCounted, selectTelemetryCounts } from './telemetrySlice.js';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    sendTelemetry: build.mutation({
      query: (counts) => ({ method: 'post', url: '/v1/telemetry', data: { counts } }),
    }),
  }),
});

/** Onboarding discloses telemetry, so nothing is counted before it ends. */
function selectIsTelemetryOn(state) {
  const { telemetry, hasOnboarded } = selectSettings(state);
  return telemetry && hasOnboarded;
}

export function addTelemetryListeners(startListening) {
  for (const [eventName, matcher] of Object.entries(TELEMETRY_EVENTS)) {
    startListening({
      matcher,
      effect(_action, { dispatch, getState }) {
        if (selectIsTelemetryOn(getState())) dispatch(eventsCounted({ [eventName]: 1 }));
      },
    });
  }

  // One batch a visit, sent when it cannot compete with a request that the rider waits for.
  startListening({
    actionCreator: appBackgrounded,
    async effect(_action, { dispatch, getState }) {
      const counts = selectTelemetryCounts(getState());
      if (Object.keys(counts).length === 0) return;
      dispatch(countsDequeued());
      try {
        await dispatch(sendMutation(endpoints.sendTelemetry, counts));
      } catch (error) {
        // A batch that the server refuses would be refused again.
        if (error.status !== 400 && selectIsTelemetryOn(getState()))
          dispatch(eventsCounted(counts));
      }
    },
  });
}
