import { alarmRoutes } from './alarmRoutes.js';
import { alertRoutes } from './alertRoutes.js';
import { boardRoutes } from './boardRoutes.js';
import { guideRoutes } from './guideRoutes.js';
import { mapRoutes } from './mapRoutes.js';
import { premiumRoutes } from './premiumRoutes.js';
import { settingsRoutes } from './settingsRoutes.js';
import { stopRoutes } from './stopRoutes.js';
import { tripRoutes } from './tripRoutes.js';

/**
 * Every screen above the tabs: { name, getComponent, isSheet?, path?, options? }. getComponent
 * loads the screen's code on first use, and `path` is its deep link.
 */
export const ROUTES = [
  ...boardRoutes,
  ...stopRoutes,
  ...alertRoutes,
  ...tripRoutes,
  ...mapRoutes,
  ...guideRoutes,
  ...settingsRoutes,
  ...premiumRoutes,
  ...alarmRoutes,
];

const SHEET_NAMES = new Set(ROUTES.filter(({ isSheet }) => isSheet).map(({ name }) => name));

/** Returns the index of the topmost route of a stack that is not a sheet. */
export const findTopPageIndex = (routes) =>
  routes.findLastIndex(({ name }) => !SHEET_NAMES.has(name));
