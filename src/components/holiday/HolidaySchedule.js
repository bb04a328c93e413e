import { useState } from 'react';
import { HOLIDAY_SCHEDULE } from '../../data/holidaySchedule.js';
import { HOLIDAY_VEHICLE_NAMES } from '../../domain/holidayService.js';
import { useNow } from '../../hooks/useNow.js';
import { getChicagoParts } from '../../utils/chicagoTime.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Footnote from '../common/Footnote.js';
import SectionLabel from '../common/SectionLabel.js';
import SegmentedControl from '../common/SegmentedControl.js';
import HolidayDayRow from './HolidayDayRow.js';

const COLLAPSED_DAY_COUNT = 4;

const KIND_OPTIONS = Object.entries(HOLIDAY_VEHICLE_NAMES).map(([value, text]) => ({
  value,
  text,
}));

const TIME_NOTES = {
  train: 'Times are the day’s first and last departures.',
  bus: 'Times are approximate.',
};

/** CTA's holiday train and bus days. Collapsed, it starts at the next day that has not passed. */
const HolidaySchedule = () => {
  const today = getChicagoParts(useNow()).date;
  const [kind, setKind] = useState('train');
  const [isExpanded, setIsExpanded] = useState(false);
  const days = HOLIDAY_SCHEDULE[kind];
  const remainingDays = days.filter(({ date }) => date >= today);
  const isPast = remainingDays.length === 0;
  const shownDays = isExpanded
    ? days
    : (isPast ? days : remainingDays).slice(0, COLLAPSED_DAY_COUNT);

  return (
    <>
      <SectionLabel>
        {isPast ? `Past schedule, ${HOLIDAY_SCHEDULE.year}` : `${HOLIDAY_SCHEDULE.year} schedule`}
      </SectionLabel>
      <SegmentedControl
        label="Holiday vehicle"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <Card isList>
        {shownDays.map((day) => (
          <HolidayDayRow key={day.date} day={day} isToday={day.date === today} />
        ))}
        <Button
          variant="plain"
          isCompact
          label={isExpanded ? 'Show fewer days' : `Show all ${days.length} days`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
      <Footnote>{TIME_NOTES[kind]}</Footnote>
    </>
  );
};

export default HolidaySchedule;
