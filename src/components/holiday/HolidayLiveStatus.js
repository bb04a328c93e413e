import CloudOff from 'lucide-react-native/icons/cloud-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeHolidaySeason, HOLIDAY_VEHICLE_NAMES } from '../../domain/holidayService.js';
import { useHolidayVehicles } from '../../hooks/holiday/useHolidayVehicles.js';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { selectIsOnline } from '../../store/appSlice.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import Notice from '../common/Notice.js';
import RouteBadge from '../common/RouteBadge.js';
import VehiclesMap from '../map/VehiclesMap.js';

const IDLE_TITLES = {
  before: 'The season hasn’t started',
  during: 'No holiday train or bus on the map right now',
  over: 'The season is over',
};

/** The live map while a holiday vehicle runs; otherwise, when to look again. */
const HolidayLiveStatus = ({ season }) => {
  const catalog = useStopCatalog();
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const { vehicles, error, refresh } = useHolidayVehicles();
  const isRunning = vehicles.length > 0;
  const expectsVehicles = isRunning || season.phase === 'during';
  const idleTitle = season.isScheduleOutdated
    ? 'This year’s schedule isn’t here yet'
    : IDLE_TITLES[season.phase];

  return (
    <>
      {expectsVehicles && !isOnline && (
        <Notice icon={WifiOff} title="You’re offline." message="The live map needs a connection." />
      )}
      {expectsVehicles && isOnline && error && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title="Can’t update the live map."
          actions={[{ label: 'Retry', onPress: refresh }]}
        />
      )}
      <Card isList>
        {isRunning ? (
          <View style={styles.map}>
            <VehiclesMap vehicles={vehicles} />
          </View>
        ) : (
          <ListRow
            icon={Snowflake}
            title={idleTitle}
            subtitle={describeHolidaySeason(season, now)}
          />
        )}
        {vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.kind}
            leading={<RouteBadge route={catalog.getRoute(vehicle.routeId)} />}
            title={[HOLIDAY_VEHICLE_NAMES[vehicle.kind], vehicle.headsign]
              .filter(Boolean)
              .join(' to ')}
            subtitle={`Running now · seen at ${formatClockTime(vehicle.updatedAt)}`}
          />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 260 },
});

export default HolidayLiveStatus;
