import { z } from 'zod';
import { createShareContent } from '../../domain/trip/tripShare.js';
import { api, fetchQuery, sendMutation } from '../api.js';
import { selectShareCodes, shareCreated, shareDeleted } from './shareSlice.js';
import { selectFollowedTrip, selectTripProgress, shareTokenChanged } from './tripSlice.js';

/** After these, a repeated request would get the same answer. */
const FINAL_DELETE_ERROR_CODES = ['share_not_found', 'share_secret_invalid'];

const getSecretKey = (code) => `shareSecret.${code}`;

const { createShare, getShare, deleteShare } = api.injectEndpoints({
  endpoints: (build) => ({
    createShare: build.mutation({
      query: ({ tripId, alightStopId, alightSequence }) => ({
        method: 'POST',
        url: '/v1/shares',
        data: { tripId, alightStopId, alightSequence },
        requiresPremium: true,
      }),
      responseSchema: z.object({ code: z.string(), secret: z.string() }),
    }),
    getShare: build.query({
      query: (code) => ({ url: `/v1/shares/${encodeURIComponent(code)}` }),
      responseSchema: z.object({
        tripId: z.string(),
        alightStopId: z.string(),
        alightSequence: z.number(),
      }),
    }),
    deleteShare: build.mutation({
      query: ({ code, secret }) => ({
        method: 'DELETE',
        url: `/v1/shares/${code}`,
        headers: { Authorization: `Bearer ${secret}` },
      }),
    }),
  }),
}).endpoints;

/** Thunk: resolves to the share, or to null when the code is wrong or its trip has ended. */
export const fetchShare = (code) => (dispatch) =>
  dispatch(fetchQuery(getShare, code)).catch((error) => {
    if (error.code === 'share_not_found') return null;
    throw error;
  });

const endShare =
  (code) =>
  async (dispatch, _getState, { secureStorage }) => {
    const secret = await secureStorage.getItem(getSecretKey(code));
    if (secret !== null) {
      await dispatch(sendMutation(deleteShare, { code, secret })).catch((error) => {
        if (!FINAL_DELETE_ERROR_CODES.includes(error.code)) throw error;
      });
      await secureStorage.removeItem(getSecretKey(code));
    }
    dispatch(shareDeleted(code));
  };

/** Thunk: deletes each share but the followed trip's. One that fails stays listed for a retry. */
export const deleteEndedShares = () => (dispatch, getState) => {
  const currentCode = selectFollowedTrip(getState())?.shareToken;
  const endedCodes = selectShareCodes(getState()).filter((code) => code !== currentCode);
  return Promise.allSettled(endedCodes.map((code) => dispatch(endShare(code))));
};

const startShare =
  (trip) =>
  async (dispatch, getState, { secureStorage }) => {
    const { code, secret } = await dispatch(sendMutation(createShare, trip));
    await secureStorage.setItem(getSecretKey(code), secret);
    // The trip can end, or be replaced, during the request.
    const isSameTrip = selectFollowedTrip(getState())?.startedAt === trip.startedAt;
    if (isSameTrip) dispatch(shareTokenChanged(code));
    dispatch(shareCreated(code));
    return isSameTrip ? code : null;
  };

/** Thunk: opens the share sheet for the followed trip, with one code for the whole trip. */
export const shareTrip =
  () =>
  async (dispatch, getState, { clock, shareSheet }) => {
    const trip = selectFollowedTrip(getState());
    const code = trip.shareToken ?? (await dispatch(startShare(trip)));
    if (code)
      await shareSheet.open(createShareContent(selectTripProgress(getState(), clock.now()), code));
  };
