import { useState } from 'react';
import { useSelector } from 'react-redux';
import AlarmForm from '../components/alarms/AlarmForm.js';
import { selectAlarms } from '../store/alarms/alarmsSlice.js';

/** Params: { alarmId } to edit an alarm, or { stopId } for a new one. */
const AlarmEditorScreen = ({ route: { params } }) => {
  const alarms = useSelector(selectAlarms);
  // A deleted alarm stays on screen while the screen slides away.
  const [savedAlarm] = useState(() => alarms.find(({ id }) => id === params.alarmId));

  return <AlarmForm stopId={savedAlarm?.stopId ?? params.stopId} savedAlarm={savedAlarm} />;
};

export default AlarmEditorScreen;
