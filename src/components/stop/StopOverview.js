import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { findStopAlerts, isDisruption } from '../../domain/alerts/alerts.js';
import { useAlertFeed } from '../../hooks/alerts/useAlerts.js';
import AlertBanner from '../alerts/AlertBanner.js';
import AlertRow from '../alerts/AlertRow.js';
import OutageNotice from '../alerts/OutageNotice.js';
import BoardStatus from '../board/BoardStatus.js';
import ConnectionNotice from '../board/ConnectionNotice.js';
import DepartureRows from '../board/DepartureRows.js';
import Card from '../common/Card.js';
import SectionLabel from '../common/SectionLabel.js';
import JustLeft from '../trip/JustLeft.js';
import ElevatorStatusNotice from './ElevatorStatusNotice.js';
import StopTitle from './StopTitle.js';
import TransferNotice from './TransferNotice.js';

/** Everything on Stop Detail about the stop itself: its name, alerts and departures. */
const StopOverview = ({ board, connection, transfer }) => {
  const navigation = useNavigation();
  const { stop } = board;
  const feed = useAlertFeed();
  const alerts = findStopAlerts(feed.alerts, stop);
  const disruptions = alerts.filter(isDisruption);
  const notices = alerts.filter((alert) => !isDisruption(alert));
  const openAlerts = () =>
    navigation.push('Alerts', { scope: { stopIds: [stop.id], routeIds: stop.routeIds } });

  return (
    <View style={styles.overview}>
      <StopTitle stop={stop} walk={transfer?.fromStopId === stop.id ? null : board.walk} />
      {transfer && <TransferNotice transfer={transfer} />}
      <OutageNotice stop={stop} />
      {!connection.isUnreachable && <ElevatorStatusNotice stop={stop} feed={feed} />}
      {disruptions.length > 0 && (
        <AlertBanner
          alert={disruptions[0]}
          routeIds={stop.routeIds}
          moreCount={disruptions.length - 1}
          onMorePress={openAlerts}
        />
      )}
      <ConnectionNotice connection={connection} />
      <Card>
        <DepartureRows board={board} isExpandable />
      </Card>
      <View style={styles.status}>
        <BoardStatus connection={connection} />
      </View>
      {!transfer && <JustLeft stopId={stop.id} />}
      {notices.length > 0 && (
        <>
          <SectionLabel>Service notices</SectionLabel>
          <Card isList>
            {notices.map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
          </Card>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
  status: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});

export default StopOverview;
