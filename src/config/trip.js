import { SECOND_MS } from './constants.js';

export const TRIP_REFRESH_MS = 20 * SECOND_MS;

/** A stop list's windowSize, in screens. FlatList's default mounts all 127 stops of a long bus trip. */
export const STOP_LIST_WINDOW_SIZE = 5;
