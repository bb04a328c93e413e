import { randomBytes, timingSafeEqual } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { HttpError } from '../errors.js';
import { MINUTE_MS } from '../timetable/serviceDates.js';
import { generateShareCode, hashCredential, normalizeCode } from './codes.js';

/** Without live data, a trip ends this long after its last known arrival time, as in the app. */
const UNTRACKED_TRIP_MARGIN_MS = 30 * MINUTE_MS;

const findAlightStopTime = (trip, { alightStopId, alightSequence }) =>
  trip.stopTimes.find(
    ({ stopId, sequence }) => stopId === alightStopId && sequence === alightSequence,
  );

const getArrivalDeadline = ({ predictedAt, scheduledAt }) =>
  Date.parse(predictedAt ?? scheduledAt) + UNTRACKED_TRIP_MARGIN_MS;

/** A share is a trip and an alighting stop under a read-only code. It lasts until the trip ends. */
export function createShareService({ repository, tripService, attemptLimiter, clock }) {
  /**
   * Returns now, once the live feed shows the arrival. Otherwise the stored expiry only moves later,
   * so it survives the loss of a prediction, or of the timetable during start-up.
   */
  function getExpiryTime(share) {
    const storedExpiryTime = share.expiresAt.getTime();
    try {
      const trip = tripService.findTrip(share.tripId);
      const stopTime = trip && findAlightStopTime(trip, share);
      if (stopTime?.passed) return clock.now();
      if (stopTime) return Math.max(storedExpiryTime, getArrivalDeadline(stopTime));
    } catch (error) {
      if (error.code !== 'timetable_unavailable') throw error;
    }
    return storedExpiryTime;
  }

  async function createShare(share) {
    const trip = tripService.getStopTimes(share.tripId);
    const stopTime = findAlightStopTime(trip, share);
    if (!stopTime) {
      const message = `The trip has no stop ${share.alightStopId} at sequence ${share.alightSequence}`;
      throw new HttpError(400, 'stop_not_on_trip', message);
    }
    const expiresAt = new Date(getArrivalDeadline(stopTime));
    if (stopTime.passed || expiresAt <= clock.now()) {
      throw new HttpError(409, 'trip_ended', 'The trip has passed the alighting stop');
    }

    const secret = randomBytes(32).toString('base64url');
    const row = { ...share, secretHash: hashCredential(secret), expiresAt };
    let code;
    do {
      code = generateShareCode();
    } while (!(await repository.insertShare({ ...row, codeHash: hashCredential(code) })));
    return { code, secret, expiresAt: expiresAt.toISOString() };
  }

  function findActiveShare({ code, clientAddress }) {
    return attemptLimiter.limitFailures({ scope: 'shareCode', clientAddress }, async () => {
      const share = await repository.findByCodeHash(hashCredential(normalizeCode(code)));
      if (!share || getExpiryTime(share) <= clock.now()) {
        throw new HttpError(404, 'share_not_found', 'The code is wrong or its trip has ended');
      }
      return share;
    });
  }

  async function getShare(request) {
    const { tripId, alightStopId, alightSequence } = await findActiveShare(request);
    return { tripId, alightStopId, alightSequence };
  }

  async function endShare({ secret, ...request }) {
    const share = await findActiveShare(request);
    if (!timingSafeEqual(share.secretHash, hashCredential(secret))) {
      throw new HttpError(403, 'share_secret_invalid', 'Only the creator can end a share');
    }
    await repository.deleteShare(share.codeHash);
  }

  /** Ends the shares whose creators could not, and moves the others' expiry with the predictions. */
  async function deleteEndedShares() {
    for (const share of await repository.listShares()) {
      // Lets requests run between shares, of which a rush hour can have thousands.
      await setImmediate();
      const expiryTime = getExpiryTime(share);
      if (expiryTime <= clock.now()) {
        await repository.deleteShare(share.codeHash);
      } else if (expiryTime - share.expiresAt >= MINUTE_MS) {
        await repository.updateExpiry(share.codeHash, new Date(expiryTime));
      }
    }
  }

  return { createShare, getShare, endShare, deleteEndedShares };
}
