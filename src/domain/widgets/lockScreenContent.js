import { MINUTE_MS } from '../../config/constants.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import { LINKS } from '../links.js';
import { getSpokenDirection } from '../stops/routeNames.js';
import { describeTrip, formatStopsLeft, hasArrivalTime } from '../trip/tripText.js';
import { describeRouteBadge } from './routeBadge.js';

/** Content is out of date this long after the minute in which it was written began. */
const STALE_AFTER_MS = 3 * MINUTE_MS;

const SOURCE_LABELS = { live: 'Live', stale: 'Estimated', scheduled: 'Scheduled' };

/** The lock screen outlives the process that wrote it, so it gives clock times and no countdown. */
function getHeadline(progress, now) {
  const { phase, boardStop } = progress;
  if (phase !== 'waiting' || !hasArrivalTime(progress)) return describeTrip(progress, now);
  return {
    title: `Board at ${boardStop.stopName}, ${formatClockTime(boardStop.time)}`,
    detail: formatStopsLeft(progress),
  };
}

/** Returns what the lock screen shows of a trip in progress. An absent value is an empty string. */
export function getLockScreenContent(progress, now) {
  const { route, headsign, stopCount, rideStops, timeSource, arrivesAt } = progress;
  const { title, detail } = getHeadline(progress, now);
  const willArrive = hasArrivalTime(progress);
  const minuteStart = now - (now % MINUTE_MS);

  return {
    badge: describeRouteBadge(route),
    routeText: getSpokenDirection(route, headsign),
    title,
    subtitle: detail,
    compactText: willArrive ? `${stopCount} left` : 'Check',
    arrivalTime: willArrive ? formatClockTime(arrivesAt) : '',
    statusText: willArrive ? SOURCE_LABELS[timeSource] : '',
    staleText: `As of ${formatClockTime(minuteStart)}`,
    staleAt: minuteStart + STALE_AFTER_MS,
    fractionDone: 1 - stopCount / rideStops.length,
    url: LINKS.trip,
  };
}
