import AlertList from '../components/alerts/AlertList.js';
import AlertsPlaceholder from '../components/alerts/AlertsPlaceholder.js';
import Screen from '../components/common/Screen.js';
import { useAlertFeed } from '../hooks/alerts/useAlerts.js';

const EMPTY_SCOPE = { stopIds: [], routeIds: [] };

const AlertsScreen = ({ route }) => {
  const feed = useAlertFeed();
  const hasLoaded = feed.fetchedAt !== null;

  return (
    <Screen title="Alerts" hasOwnList={hasLoaded}>
      {hasLoaded ? (
        <AlertList feed={feed} scope={route.params?.scope ?? EMPTY_SCOPE} />
      ) : (
        <AlertsPlaceholder feed={feed} />
      )}
    </Screen>
  );
};

export default AlertsScreen;
