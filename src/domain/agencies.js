export const AGENCY_NAMES = { cta: 'CTA', metra: 'Metra' };

/** Returns the prefix of a stop, route or alert id: "cta" for "cta:1826". */
export const getAgencyId = (id) => id.split(':')[0];

/** Returns an id without its agency: the number on a bus sign, a route name or a Metra code. */
export const getUnprefixedId = (id) => id.slice(id.indexOf(':') + 1);
