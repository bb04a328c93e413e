import { alarmRoutes } from './alarmRoutes.js';
import { alertRoutes } from './alertRoutes.js';
import { boardRoutes } from './boardRoutes.js';
import { guideRoutes } from './guideRoutes.js';
import { mapRoutes } from './mapRoutes.js';
import { premiumRoutes } from './premiumRoutes.js';
import { tripRoutes } from './tripRoutes.js';

/**
 * Every screen above the tabs: { name, getComponent, isSheet?, path?, options? }. getComponent
 * loads the screen's code on first use, and `path` is its deep link.
 */
export const ROUTES = [
  ...boardRoutes,
  ...alertRoutes,
  ...tripRoutes,
  ...mapRoutes,
  ...guideRoutes,
  ...premiumRoutes,
  ...alarmRoutes,
];
