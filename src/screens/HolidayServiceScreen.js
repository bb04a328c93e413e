import Screen from '../components/common/Screen.js';
import Markdown from '../components/guide/Markdown.js';
import HolidayLiveStatus from '../components/holiday/HolidayLiveStatus.js';
import HolidaySchedule from '../components/holiday/HolidaySchedule.js';
import { getSectionPages } from '../data/guide/index.js';
import { HOLIDAY_SCHEDULE } from '../data/holidaySchedule.js';
import { getHolidaySeason } from '../domain/holidayService.js';
import { useNow } from '../hooks/useNow.js';

const HolidayServiceScreen = () => {
  const season = getHolidaySeason(HOLIDAY_SCHEDULE, useNow());

  return (
    <Screen title="Holiday service">
      <HolidayLiveStatus season={season} />
      <HolidaySchedule />
      {getSectionPages('holiday').map((page) => (
        <Markdown key={page.id} source={page.markdown} />
      ))}
    </Screen>
  );
};

export default HolidayServiceScreen;
