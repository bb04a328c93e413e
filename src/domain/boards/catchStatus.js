import { MINUTE_MS } from '../../config/constants.js';
import { getExpectedTime } from '../departures.js';

/** Returns 'comfortable', 'tight' or 'tooLate'. */
export function getCatchStatus({ departsInMinutes, walkMinutes, tightMinutes }) {
  const slackMinutes = departsInMinutes - walkMinutes;
  if (slackMinutes < 0) return 'tooLate';
  return slackMinutes < tightMinutes ? 'tight' : 'comfortable';
}

/**
 * Describes a departure for a rider who starts `walk` at readyAt (epoch ms; `now` by default).
 * Without a walk, or with a distant one, slackMinutes is null and the status is 'neutral'.
 */
export function describeTime(
  departure,
  { now, walk, tightMinutes, isStale = false, readyAt = now },
) {
  const departsAt = getExpectedTime(departure);
  const departsInMinutes = (departsAt - readyAt) / MINUTE_MS;
  const isWalkable = Boolean(walk) && !walk.isDistant;
  const catchStatus = isWalkable
    ? getCatchStatus({ departsInMinutes, walkMinutes: walk.minutes, tightMinutes })
    : 'neutral';

  return {
    // A Loop trip visits a station twice, and the offline schedule has no trip ids.
    key: `${departure.tripId ?? departsAt}|${departure.sequence}`,
    departure,
    departsAt,
    minutes: Math.max(0, Math.floor((departsAt - now) / MINUTE_MS)),
    slackMinutes: isWalkable ? departsInMinutes - walk.minutes : null,
    status: departure.cancelled ? 'cancelled' : catchStatus,
    isStale,
  };
}

/** True when the described time leaves before the rider can arrive, cancelled or not. */
export const isMissed = (time) => time.slackMinutes !== null && time.slackMinutes < 0;

export const isCatchable = (time) => !isMissed(time) && !time.departure.cancelled;
