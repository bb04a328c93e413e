import { useNavigation } from '@react-navigation/native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { HOLIDAY_SCHEDULE } from '../../data/holidaySchedule.js';
import { describeHolidaySeason, getHolidaySeason } from '../../domain/holidayService.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { useHolidayVehicles } from '../../hooks/holiday/useHolidayVehicles.js';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { formatList } from '../../utils/text.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import HolidayCard from './HolidayCard.js';

const TITLE = 'Holiday train and bus';

/** The Guide's link to holiday service: red while a vehicle runs, and a plain row otherwise. */
const HolidayGuideEntry = () => {
  const navigation = useNavigation();
  const catalog = useStopCatalog();
  const now = useNow();
  const { vehicles } = useHolidayVehicles();

  if (vehicles.length > 0) {
    const routeNames = vehicles.map(
      ({ routeId }) => `the ${getSpokenRouteName(catalog.getRoute(routeId))}`,
    );
    return <HolidayCard title={TITLE} subtitle={`Running now on ${formatList(routeNames)}`} />;
  }
  return (
    <Card>
      <ListRow
        icon={Snowflake}
        tone="danger"
        title={TITLE}
        subtitle={describeHolidaySeason(getHolidaySeason(HOLIDAY_SCHEDULE, now), now)}
        onPress={() => navigation.navigate('HolidayService')}
      />
    </Card>
  );
};

export default HolidayGuideEntry;
