import {
  formatDate,
  formatMonthDay,
  formatTimeOfDay,
  getChicagoParts,
} from '../../utils/chicagoTime.js';

const MAX_HEADING_LENGTH = 60;

/** CTA's notices are divided by questions, such as "How does this affect my trip?". */
const isHeading = (line) => line.endsWith('?') && line.length <= MAX_HEADING_LENGTH;

/** Splits a notice's body into [{ heading, text }], one per paragraph; either can be "". */
export function splitParagraphs(body) {
  return body
    .split(/\n{2,}/)
    .filter(Boolean)
    .map((paragraph) => {
      const [firstLine, ...otherLines] = paragraph.split('\n');
      return isHeading(firstLine)
        ? { heading: firstLine, text: otherLines.join('\n') }
        : { heading: '', text: paragraph };
    });
}

/** Returns the body's first line that is not a heading, or "". */
export const getExcerpt = (body) => body.split('\n').find((line) => line && !isHeading(line)) ?? '';

function formatDay(time, now) {
  const { date } = getChicagoParts(time);
  const today = getChicagoParts(now).date;
  if (date === today) return 'Today';
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(time) : formatDate(time);
}

/** CTA gives many times as a date alone, which the server sends as midnight. */
const isMidnight = (time) => getChicagoParts(time).minuteOfDay === 0;

/** "Today, 7:12 AM", "Mar 2, 9:00 AM" or "Nov 7, 2025" */
export function formatStartTime(time, now) {
  return isMidnight(time)
    ? formatDay(time, now)
    : `${formatDay(time, now)}, ${formatTimeOfDay(time)}`;
}

/** An end at midnight is shown as the last day in effect. */
export function formatEndTime(time, now) {
  if (time === null) return 'Further notice';
  return isMidnight(time)
    ? `${formatDay(Date.parse(time) - 1, now)}, end of day`
    : formatStartTime(time, now);
}
