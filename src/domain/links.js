import { LINK_PREFIX } from '../config/constants.js';

/** Links that notifications, widgets and the lock screen open. src/navigation/ routes them. */
export const LINKS = {
  alarms: `${LINK_PREFIX}alarms`,
  favorites: `${LINK_PREFIX}favorites`,
  premium: `${LINK_PREFIX}premium`,
  trip: `${LINK_PREFIX}trip`,
};

export const getStopLink = (stopId) => `${LINK_PREFIX}stop/${encodeURIComponent(stopId)}`;

export const getAlertLink = (alertId) => `${LINK_PREFIX}alert/${encodeURIComponent(alertId)}`;

export const getShareLink = (code) => `${LINK_PREFIX}share/${code}`;
