import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import {
  formatClockTime,
  formatMonthDay,
  formatTimeOfDay,
  getChicagoParts,
} from '../../utils/chicagoTime.js';
import { formatCount } from '../../utils/text.js';
import { getSpokenDirection } from '../stops/routeNames.js';

export const STATUS_NAMES = {
  comfortable: 'Comfortable',
  tight: 'Tight',
  tooLate: 'Too late',
  cancelled: 'Cancelled',
};

/** From this many minutes on, a time is shown on the clock instead of as a countdown. */
export const MAX_COUNTDOWN_MINUTES = 60;

export const formatCountdown = (minutes) => (minutes === 0 ? 'Now' : `${minutes} min`);

/** "8:07" for a time on today's date, and otherwise "Jan 10, 8:07 PM". */
export function formatUpdateTime(time, now) {
  const isToday = getChicagoParts(time).date === getChicagoParts(now).date;
  return isToday ? formatClockTime(time) : `${formatMonthDay(time)}, ${formatTimeOfDay(time)}`;
}

/** Returns the whole minutes that a live departure is behind its schedule. */
function getDelayMinutes({ predictedAt, scheduledAt }) {
  return predictedAt ? differenceInMinutes(predictedAt, scheduledAt) : 0;
}

function getSpokenSource({ departure, isStale }) {
  if (departure.cancelled) return null;
  if (isStale) return 'out of date';
  if (departure.untracked) return 'not tracked';
  return departure.realtime ? 'live' : 'scheduled';
}

/** "Red Line to Howard, 5 minutes, live, tight" */
export function getSpokenTime(time, route) {
  const { departure, departsAt, minutes, status } = time;
  const isCountdown = minutes < MAX_COUNTDOWN_MINUTES;
  return [
    getSpokenDirection(route, departure.headsign),
    (route.mode === 'commuter' || !isCountdown) && formatTimeOfDay(departsAt),
    isCountdown && (minutes === 0 ? 'now' : formatCount(minutes, 'minute')),
    getSpokenSource(time),
    STATUS_NAMES[status]?.toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}

function getSlackNote(leadTime, isTransfer) {
  if (!leadTime || leadTime.slackMinutes === null || leadTime.minutes >= MAX_COUNTDOWN_MINUTES)
    return null;
  const minutes = Math.floor(leadTime.slackMinutes);
  if (minutes <= 1) return { text: isTransfer ? 'No time to spare' : 'Leave now', color: 'tight' };
  return { text: isTransfer ? `${minutes} min to spare` : `Leave in ${minutes} min` };
}

function getTrainNotes({ departure }) {
  const delayMinutes = departure.cancelled ? 0 : getDelayMinutes(departure);
  return [
    departure.trainNumber && { text: `Train ${departure.trainNumber}` },
    typeof departure.express === 'boolean' && { text: departure.express ? 'Express' : 'All stops' },
    delayMinutes > 0 && { text: `${delayMinutes} min late`, color: 'tooLate' },
  ];
}

function getSourceNote(times, leadTime) {
  if (times.some((time) => time.departure.untracked)) return { text: 'Not tracked, may not come' };
  const { realtime, cancelled } = (leadTime ?? times[0]).departure;
  return realtime || cancelled ? null : { text: 'Scheduled' };
}

/** Returns the [{ text, color? }] under a row's headsign. A note with a color token is emphasized. */
export function getRowNotes({ times, leadTime }, { stop, walk, isStale, fetchedAt, isTransfer }) {
  const isTrain = stop.mode === 'commuter';
  const trainNotes = isTrain ? getTrainNotes(times[0]) : [];
  if (isStale)
    return [...trainNotes, { text: `As of ${formatClockTime(fetchedAt)}` }].filter(Boolean);

  // A rider at the stop has nowhere to leave for, and a list of trains only needs the urgent one.
  const slackNote = walk?.isAtStop && !isTransfer ? null : getSlackNote(leadTime, isTransfer);
  return [
    ...trainNotes,
    (!isTrain || slackNote?.color) && slackNote,
    getSourceNote(times, leadTime),
  ].filter(Boolean);
}
