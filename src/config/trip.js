import { SECOND_MS } from './constants.js';

export const TRIP_REFRESH_MS = 20 * SECOND_MS;
