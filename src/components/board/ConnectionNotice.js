import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Notice from '../common/Notice.js';

const PROBLEM_NOTICES = {
  offline: { icon: WifiOff, title: 'You’re offline.', withoutTimes: 'Times need a connection.' },
  busy: {
    icon: CloudOff,
    tone: 'warning',
    title: 'The service is busy.',
    withoutTimes: 'Trying again soon.',
  },
  failed: {
    icon: CloudOff,
    tone: 'warning',
    title: 'Can’t update times.',
    withoutTimes: 'Trying again soon.',
  },
  noTimetable: {
    icon: CalendarX,
    tone: 'warning',
    title: 'Times are unavailable.',
    withoutTimes: 'The timetable is missing or out of date.',
  },
  liveUnavailable: { icon: RadioTower, title: 'Live times unavailable.' },
};

function getMessage({ problem, updatedAt, usesOfflineSchedule, hasExpiredSchedule }) {
  if (problem === 'liveUnavailable') return 'Showing the schedule.';
  if (hasExpiredSchedule) return 'Your offline L schedule has expired.';
  if (usesOfflineSchedule) return 'L times are from your offline schedule.';
  return updatedAt && problem !== 'noTimetable'
    ? 'Showing the last times.'
    : PROBLEM_NOTICES[problem].withoutTimes;
}

/** Says why the times of useDepartures' `connection` are not live. It draws nothing when they are. */
const ConnectionNotice = ({ connection, style }) => {
  if (!connection.problem) return null;
  const { icon, tone, title } = PROBLEM_NOTICES[connection.problem];
  const actions = connection.isUnreachable ? [{ label: 'Retry', onPress: connection.refresh }] : [];

  return (
    <Notice
      icon={icon}
      tone={tone}
      title={title}
      message={getMessage(connection)}
      actions={actions}
      style={style}
    />
  );
};

export default ConnectionNotice;
