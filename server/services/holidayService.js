import { countPassedStops } from '../live/liveTrip.js';
import { getChicagoDate } from '../timetable/serviceDates.js';
import { toVehiclePosition } from './tripService.js';

function getHeadsign({ timetable, liveTrips }, vehicle) {
  const liveTrip = liveTrips.get(vehicle.tripId);
  const instance = liveTrip?.instance ?? timetable.getInstance(vehicle.tripId);
  if (!instance) return null;
  const { headsigns } = instance.pattern;
  return headsigns[countPassedStops({ instance, liveTrip, vehicle })] ?? headsigns.at(-1);
}

/** Finds CTA's holiday train and bus in the live positions. */
export function createHolidayService({ config, clock, ctaFeed }) {
  /** Outside these dates, the same numbers belong to ordinary vehicles. */
  function getRunningVehicles(date) {
    const { firstDate, lastDate } = config.holidayTrainSeason;
    const train = { kind: 'train', mode: 'rail', vehicleId: config.holidayTrainRun };
    const bus = { kind: 'bus', mode: 'bus', vehicleId: config.holidayBusNumber };
    return [
      ...(firstDate <= date && date <= lastDate ? [train] : []),
      ...(config.holidayBusDates.includes(date) ? [bus] : []),
    ];
  }

  function getVehicles() {
    const now = clock.now();
    const snapshot = ctaFeed.getSnapshot();
    if (!snapshot) return { vehicles: [] };

    const vehicles = getRunningVehicles(getChicagoDate(now)).flatMap(
      ({ kind, mode, vehicleId }) => {
        // A run number and a fleet number can be equal. A vehicle's previous trip is also retained.
        const [vehicle] = [...snapshot.vehicles.values()]
          .filter((candidate) => candidate.vehicleId === vehicleId && candidate.route.mode === mode)
          .sort((a, b) => b.expiresAt - a.expiresAt);
        const position = toVehiclePosition(vehicle, now);
        if (!position) return [];
        return {
          ...position,
          kind,
          routeId: vehicle.route.id,
          headsign: getHeadsign(snapshot, vehicle),
        };
      },
    );
    return { vehicles };
  }

  return { getVehicles };
}
