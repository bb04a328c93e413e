import GtfsRealtimeBindings from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs/minimal.js';
import { SECOND_MS } from '../timetable/serviceDates.js';

const { FeedEntity, FeedHeader } = GtfsRealtimeBindings.transit_realtime;
const HEADER_FIELD = 1;
const ENTITY_FIELD = 2;

/** protobufjs reads an absent field as 0 or '', so presence is an own property. */
export const getField = (message, name) =>
  message && Object.hasOwn(message, name) ? message[name] : null;

/** Returns a POSIX time field in epoch milliseconds, or null when it is absent or 0. */
export const getInstant = (message, name) =>
  (getField(message, name)?.toNumber() ?? 0) * SECOND_MS || null;

function splitFeedMessage(body) {
  const reader = protobuf.Reader.create(body);
  const encodedEntities = [];
  let header = null;
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag >>> 3 === HEADER_FIELD) header = FeedHeader.decode(reader.bytes());
    else if (tag >>> 3 === ENTITY_FIELD) encodedEntities.push(reader.bytes());
    else reader.skipType(tag & 7);
  }
  const timestamp = getInstant(header, 'timestamp');
  if (timestamp === null) throw new Error('it has no header timestamp');
  return { timestamp, encodedEntities };
}

/**
 * Reads a GTFS-Realtime FeedMessage's timestamp and leaves its entities encoded. Decoding CTA's
 * trip updates in one call would block requests, so callers use decodeEntity between yields.
 */
export function readFeedMessage(body) {
  // CTA answers a missing or invalid key with HTTP 200 and XML.
  const text = body.toString('utf8', 0, 1000).trimStart();
  if (/^<[?!A-Za-z]/.test(text)) {
    const errorCode = text.match(/<errCd>(\d+)</)?.[1] ?? 'none';
    throw new Error(`The response is XML or HTML, not GTFS-Realtime (errCd ${errorCode})`);
  }
  try {
    return splitFeedMessage(body);
  } catch (error) {
    throw new Error(`The response is not GTFS-Realtime: ${error.message}`);
  }
}

export const decodeEntity = (encodedEntity) => FeedEntity.decode(encodedEntity);
