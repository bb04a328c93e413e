import { z } from 'zod';
import { MINUTE_MS } from '../../config/constants.js';
import { api, sendMutation } from '../api.js';
import { toastShown } from '../appSlice.js';
import { instantSchema } from '../schemas.js';
import {
  downloadProgressed,
  scheduleActionFailed,
  scheduleRead,
  scheduleRemoved,
  scheduleSaved,
  selectOfflineSchedule,
} from './offlineScheduleSlice.js';

const FILE_NAME = 'offline-schedule.json';
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

// z.array would run a schema for each of several hundred thousand times.
const timesSchema = z.custom((times) => Array.isArray(times) && times.every(Number.isFinite));

const serviceSchema = z.object({ routeId: z.string(), headsign: z.string(), times: timesSchema });

const scheduleSchema = z.object({
  version: z.string(),
  validThrough: instantSchema,
  patterns: z.array(z.record(z.string(), z.array(serviceSchema))).min(1),
  dates: z.array(z.object({ startsAt: instantSchema, patternIndexes: z.array(z.int()) })).min(1),
});

// A mutation, so that the query cache holds no copy of the schedule.
const { downloadSchedule } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadSchedule: build.mutation({
      query: (onDownloadProgress) => ({
        url: '/v1/offline-schedule',
        requiresPremium: true,
        timeout: DOWNLOAD_TIMEOUT_MS,
        onDownloadProgress,
      }),
      responseSchema: scheduleSchema,
    }),
  }),
}).endpoints;

function getDownloadFailure({ kind, status }) {
  if (kind === 'network') return 'network';
  return status === 401 || status === 403 ? 'premium' : 'server';
}

/** `loaded` counts uncompressed bytes, and event.target is the XMLHttpRequest. */
function getProgress({ loaded, event }) {
  const totalBytes = Number(event.target.getResponseHeader('X-Uncompressed-Length'));
  return { receivedBytes: loaded, totalBytes: totalBytes || null };
}

const saveSchedule = (schedule) => async (dispatch, _getState, services) => {
  try {
    const sizeBytes = await services.files.replaceText(FILE_NAME, JSON.stringify(schedule));
    dispatch(
      scheduleSaved({ version: schedule.version, validThrough: schedule.validThrough, sizeBytes }),
    );
    dispatch(toastShown({ message: 'Your offline L schedule is up to date.' }));
  } catch {
    dispatch(scheduleActionFailed('storage'));
  }
};

/** Thunk: replaces the stored schedule with the server's. After a failure the stored one is intact. */
export const downloadOfflineSchedule = () => async (dispatch, getState) => {
  const isDownloading = () => selectOfflineSchedule(getState()).progress !== null;
  if (isDownloading()) return;
  // Axios throttles progress events, so the last one can follow the response.
  const handleProgress = (progressEvent) =>
    isDownloading() && dispatch(downloadProgressed(getProgress(progressEvent)));

  dispatch(downloadProgressed({ receivedBytes: 0, totalBytes: null }));
  try {
    await dispatch(saveSchedule(await dispatch(sendMutation(downloadSchedule, handleProgress))));
  } catch (error) {
    dispatch(scheduleActionFailed(getDownloadFailure(error)));
  }
};

/** Thunk: loads the stored schedule into the state. A missing or damaged file is forgotten. */
export const readOfflineSchedule = () => async (dispatch, _getState, services) => {
  try {
    dispatch(
      scheduleRead(scheduleSchema.parse(JSON.parse(await services.files.readText(FILE_NAME)))),
    );
  } catch {
    dispatch(scheduleRemoved());
    dispatch(scheduleActionFailed('damaged'));
  }
};

export const removeOfflineSchedule = () => async (dispatch, _getState, services) => {
  await services.files.remove(FILE_NAME);
  dispatch(scheduleRemoved());
};
