import { getPointNorthOfRider, RIDER_POINT } from '../../__tests__/support/testNetwork.js';
import { HOLIDAY_SCHEDULE } from '../../data/holidaySchedule.js';
import { findNearbyHolidayVehicles, getHolidaySeason } from '../holidayService.js';

test.each([
  ['2026-11-01T18:00:00Z', { phase: 'before', nextDate: '2026-11-24' }],
  ['2026-12-06T18:00:00Z', { phase: 'during', nextDate: '2026-12-08' }],
  ['2026-12-23T05:59:00Z', { phase: 'during', nextDate: '2026-12-22' }],
  ['2026-12-23T06:00:00Z', { phase: 'over', nextSeasonYear: 2027, isScheduleOutdated: false }],
  ['2027-01-11T18:00:00Z', { phase: 'over', nextSeasonYear: 2027, isScheduleOutdated: false }],
  ['2027-12-01T18:00:00Z', { phase: 'over', nextSeasonYear: 2027, isScheduleOutdated: true }],
])('the season at %s is %j', (time, expectedSeason) => {
  expect(getHolidaySeason(HOLIDAY_SCHEDULE, Date.parse(time))).toEqual(expectedSeason);
});

test('a vehicle is nearby up to one mile', () => {
  const vehicles = [1620, 1600].map((meters) => ({
    vehicleId: meters,
    ...getPointNorthOfRider(meters),
  }));

  const nearby = findNearbyHolidayVehicles(vehicles, RIDER_POINT);

  expect(nearby.map(({ vehicle }) => vehicle.vehicleId)).toEqual([1600]);
});
