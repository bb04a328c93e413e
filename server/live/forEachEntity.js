import { setImmediate } from 'node:timers/promises';
import { decodeEntity } from '../feeds/realtimeFeed.js';

const ENTITIES_PER_BATCH = 25;

/** Decodes and visits a feed's entities in batches, between which requests are served. */
export async function forEachEntity(encodedEntities, visit) {
  for (const [index, encodedEntity] of encodedEntities.entries()) {
    if (index % ENTITIES_PER_BATCH === 0) await setImmediate();
    visit(decodeEntity(encodedEntity));
  }
}
