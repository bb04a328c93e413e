import { z } from 'zod';
import { formatTimeOfDay } from '../../utils/chicagoTime.js';
import { formatCode, normalizeCode } from '../codes.js';
import { getShareLink } from '../links.js';
import { getSpokenRouteName } from '../stops/routeNames.js';

const SHARE_CODE_LENGTH = 8;

/** A code inside a pasted link, or after the word "code" in a pasted message. */
const EMBEDDED_CODE_PATTERNS = [
  /share\/([0-9a-z]{4}-?[0-9a-z]{4})\b/i,
  /\bcode:?\s+([0-9a-z]{4}\W?[0-9a-z]{4})\b/i,
];

function extractCode(input) {
  const embeddedCode = EMBEDDED_CODE_PATTERNS.map((pattern) => pattern.exec(input)?.[1]).find(
    Boolean,
  );
  return normalizeCode(embeddedCode ?? input);
}

/** A typed code, or a pasted link or message, as a bare code. */
export const typedShareCodeSchema = z
  .string()
  .transform(extractCode)
  .refine((code) => code.length === SHARE_CODE_LENGTH, {
    error: `A trip code has ${SHARE_CODE_LENGTH} letters and numbers. Check it, or paste the whole message.`,
  });

/** The message is complete in itself, for a reader without the app. */
export function createShareContent(
  { phase, route, headsign, alightStop, arrivesAt, timeSource },
  code,
) {
  const opening = phase === 'waiting' ? 'I’m taking' : 'I’m on';
  const arrival = timeSource === 'scheduled' ? 'scheduled to arrive' : 'arriving';
  return {
    title: `My trip to ${alightStop.stopName}`,
    message: [
      `${opening} the ${getSpokenRouteName(route)} toward ${headsign}, ${arrival} at ${alightStop.stopName} at ${formatTimeOfDay(arrivesAt)} Chicago time.`,
      `Follow along in Catch 312: ${getShareLink(code)}`,
      `Or enter the code ${formatCode(code)} in Settings, under “Follow a shared trip”.`,
    ].join('\n\n'),
  };
}
