import { cta } from './cta.js';
import { metra } from './metra.js';

export const AGENCIES = [cta, metra];

/** Returns the agency prefix of a stop, route or trip id. */
export const getAgencyId = (id) => id.slice(0, id.indexOf(':'));
