import { FARE_PAGES } from './fares.js';
import { HOLIDAY_PAGES } from './holiday.js';
import { PAYMENT_PAGES } from './payment.js';
import { TUTORIAL_PAGES } from './tutorials.js';

/** GuideContent: { id, section, title, version, markdown }. Raise `version` with each change of text. */
const GUIDE_PAGES = [...FARE_PAGES, ...PAYMENT_PAGES, ...TUTORIAL_PAGES, ...HOLIDAY_PAGES];

export const getSectionPages = (section) => GUIDE_PAGES.filter((page) => page.section === section);
