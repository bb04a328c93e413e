import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import Card from '../../src/components/common/Card.js';
import ListRow from '../../src/components/common/ListRow.js';
import { formatMonthDay, formatTimeOfDay } from '../../src/utils/chicagoTime.js';
import EmptyCard from './EmptyCard.js';
import { useFakeState } from './useFakeState.js';

const MAX_ROW_COUNT = 3;

/** The latest delivered notifications, which can be tapped, and the next scheduled ones. */
const NotificationList = ({ preview: { services } }) => {
  const { delivered, pending } = useFakeState(services.notifications);
  if (delivered.length + pending.length === 0) {
    return <EmptyCard text="Alarms, stop alerts and detour notices arrive here." />;
  }

  function tapNotification(notification) {
    services.lifecycle.state.set({ isForeground: true });
    services.notifications.state.set({ tapped: notification });
  }

  return (
    <Card isList>
      {delivered
        .slice(-MAX_ROW_COUNT)
        .reverse()
        .map((notification) => (
          <ListRow
            key={`${notification.id}|${notification.deliveredAt}`}
            icon={BellRing}
            title={notification.title}
            subtitle={`${notification.body}\nDelivered at ${formatTimeOfDay(notification.deliveredAt)}`}
            onPress={() => tapNotification(notification)}
          />
        ))}
      {pending.slice(0, MAX_ROW_COUNT).map(({ id, title, fireAt }) => (
        <ListRow
          key={id}
          icon={Clock}
          tone="neutral"
          title={title}
          subtitle={`Scheduled for ${formatMonthDay(fireAt)}, ${formatTimeOfDay(fireAt)}`}
        />
      ))}
    </Card>
  );
};

export default NotificationList;
