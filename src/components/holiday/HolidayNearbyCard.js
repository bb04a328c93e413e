import { findNearbyHolidayVehicles, HOLIDAY_VEHICLE_NAMES } from '../../domain/holidayService.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { useHolidayVehicles } from '../../hooks/holiday/useHolidayVehicles.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { formatMiles } from '../../utils/text.js';
import HolidayCard from './HolidayCard.js';

/** Shows the nearest holiday vehicle within a mile of `point`, which stays on the device. */
const HolidayNearbyCard = ({ point, style }) => {
  const catalog = useStopCatalog();
  const { vehicles } = useHolidayVehicles();
  const [nearest] = point ? findNearbyHolidayVehicles(vehicles, point) : [];
  if (!nearest) return null;

  const { vehicle, distanceMeters } = nearest;
  return (
    <HolidayCard
      style={style}
      title={`The ${HOLIDAY_VEHICLE_NAMES[vehicle.kind]} is close by`}
      subtitle={`${formatMiles(distanceMeters)} away on the ${getSpokenRouteName(catalog.getRoute(vehicle.routeId))}`}
    />
  );
};

export default HolidayNearbyCard;
