import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { MINUTE_MS } from '../../config/constants.js';
import { selectNow } from '../../store/appSlice.js';
import { selectLocation } from '../../store/boards/locationSlice.js';

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

function getStatus(location, now) {
  if (location.manualPoint) return 'manual';
  if (location.permission !== null && location.permission !== 'granted') return 'denied';
  if (!location.point) return location.isLocating ? 'locating' : 'noFix';
  if (!location.hasPrecisePermission) return 'approximate';
  if (location.isLocating) return 'current';
  if (location.fixedAt === null || now - location.fixedAt > MAX_FIX_AGE_MS) return 'old';
  return location.isFixPrecise ? 'current' : 'weak';
}

const selectOrigin = createSelector([selectLocation, selectNow], (location, now) => ({
  point: location.manualPoint ?? location.point,
  anchor: location.manualPoint ?? location.anchor,
  isManual: Boolean(location.manualPoint),
  name: location.manualPoint?.name ?? null,
  status: getStatus(location, now),
}));

/**
 * Returns where walks start: { point, anchor, isManual, name, status }. `anchor` is `point` without
 * small moves. `status` is 'current', 'manual', 'approximate' (by permission), 'weak' or 'old'; or,
 * with a null point, 'locating', 'noFix' or 'denied'.
 */
export const useOrigin = () => useSelector(selectOrigin, shallowEqual);
