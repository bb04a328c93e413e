import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button.js';
import Card from '../components/common/Card.js';
import EmptyState from '../components/common/EmptyState.js';
import Footnote from '../components/common/Footnote.js';
import ListRow from '../components/common/ListRow.js';
import Notice from '../components/common/Notice.js';
import Screen from '../components/common/Screen.js';
import DownloadProgress from '../components/settings/DownloadProgress.js';
import { isScheduleExpired } from '../domain/boards/offlineSchedule.js';
import { useIsPremium } from '../hooks/premium/useIsPremium.js';
import { usePremiumGate } from '../hooks/premium/usePremiumGate.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useNow } from '../hooks/useNow.js';
import {
  downloadOfflineSchedule,
  removeOfflineSchedule,
} from '../store/boards/offlineScheduleFile.js';
import { selectOfflineSchedule } from '../store/boards/offlineScheduleSlice.js';
import { formatDate } from '../utils/chicagoTime.js';
import { formatBytes } from '../utils/text.js';

const FAILURE_NOTICES = {
  network: {
    title: 'The download didn’t finish.',
    message: 'Check your connection and try again.',
  },
  server: {
    title: 'The schedule isn’t available right now.',
    message: 'Try again in a few minutes.',
  },
  premium: {
    title: 'We couldn’t confirm your subscription.',
    message: 'Restore it in Premium, then try again.',
  },
  storage: {
    title: 'Couldn’t save the schedule.',
    message: 'Free up space on your phone and try again.',
  },
  damaged: { title: 'The saved schedule couldn’t be read.', message: 'Download it again.' },
};

function getStatusRow(summary, isPremium, now) {
  const date = formatDate(summary.validThrough);
  if (isScheduleExpired(summary, now))
    return {
      icon: CalendarX,
      tone: 'danger',
      title: 'Expired',
      subtitle: `It ended on ${date}, so its times are not shown.`,
    };
  if (!isPremium)
    return {
      icon: CirclePause,
      tone: 'neutral',
      title: 'Paused without Premium',
      subtitle: `Valid through ${date}`,
    };
  return {
    icon: CalendarCheck,
    tone: 'success',
    title: 'Ready to use offline',
    subtitle: `Valid through ${date}`,
  };
}

const OfflineScheduleScreen = () => {
  const dispatch = useDispatch();
  const now = useNow();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const { summary, progress, failure } = useSelector(selectOfflineSchedule);
  useAnnouncement(FAILURE_NOTICES[failure]?.title);

  return (
    <Screen title="Offline L schedule">
      {failure && <Notice tone="danger" icon={CircleAlert} {...FAILURE_NOTICES[failure]} />}
      <Card isList>
        {summary ? (
          <ListRow {...getStatusRow(summary, isPremium, now)} />
        ) : (
          <EmptyState
            icon={WifiOff}
            title="L times with no signal"
            message="Keep the timetable of every L station on your phone, for the subway or airplane mode."
          />
        )}
        {summary && (
          <ListRow
            icon={HardDrive}
            tone="neutral"
            title="Every L line and station"
            subtitle={`${formatBytes(summary.sizeBytes)} on this phone`}
          />
        )}
        {progress && <DownloadProgress progress={progress} />}
      </Card>
      <Button
        icon={summary ? RefreshCw : Download}
        label={summary ? 'Update' : 'Download'}
        isBusy={Boolean(progress)}
        onPress={() => requirePremium('offlineSchedule', () => dispatch(downloadOfflineSchedule()))}
      />
      {summary && (
        <Button
          variant="danger"
          icon={Trash}
          label="Remove"
          disabled={Boolean(progress)}
          onPress={() => dispatch(removeOfflineSchedule())}
        />
      )}
      <Footnote>
        When live times can’t load, L stations show these times, marked “Scheduled”. They don’t
        include delays or service changes.
      </Footnote>
    </Screen>
  );
};

export default OfflineScheduleScreen;
