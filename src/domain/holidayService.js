import { METERS_PER_MILE } from '../config/constants.js';
import { formatCalendarDay, getChicagoParts } from '../utils/chicagoTime.js';
import { compareByDistance, getDistanceMeters } from '../utils/geometry.js';

export const HOLIDAY_VEHICLE_NAMES = { train: 'Holiday Train', bus: 'Holiday Bus' };

const SCHEDULE_PUBLICATION_MONTH = 11;

/**
 * Returns where `now` falls in the bundled schedule: { phase: 'before' | 'during', nextDate }, or
 * { phase: 'over', nextSeasonYear, isScheduleOutdated }. The last is true once the next season's
 * schedule is likely to have been published.
 */
export function getHolidaySeason(schedule, now) {
  const today = getChicagoParts(now).date;
  const dates = [...schedule.train, ...schedule.bus].map(({ date }) => date).sort();
  const nextDate = dates.find((date) => date >= today);
  if (nextDate) return { phase: today < dates[0] ? 'before' : 'during', nextDate };

  const [year, month] = today.split('-').map(Number);
  const nextSeasonYear = Math.max(year, schedule.year + 1);
  const isScheduleOutdated = year === nextSeasonYear && month >= SCHEDULE_PUBLICATION_MONTH;
  return { phase: 'over', nextSeasonYear, isScheduleOutdated };
}

/** Returns [{ vehicle, distanceMeters }] for the vehicles within a mile of point, nearest first. */
export function findNearbyHolidayVehicles(vehicles, point) {
  return vehicles
    .map((vehicle) => ({ vehicle, distanceMeters: getDistanceMeters(point, vehicle) }))
    .filter(({ distanceMeters }) => distanceMeters <= METERS_PER_MILE)
    .sort(compareByDistance);
}

/** One line on the season, for a time when no holiday vehicle is running. */
export function describeHolidaySeason(season, now) {
  if (season.phase === 'over') {
    return season.isScheduleOutdated
      ? `See transitchicago.com for the ${season.nextSeasonYear} dates`
      : `Look again in November ${season.nextSeasonYear}`;
  }
  if (season.nextDate === getChicagoParts(now).date) return 'Scheduled today';
  return `${season.phase === 'before' ? 'Starts' : 'Next runs'} ${formatCalendarDay(season.nextDate)}`;
}
