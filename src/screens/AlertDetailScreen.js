import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import AffectedServices from '../components/alerts/AffectedServices.js';
import AlertFeedNotice from '../components/alerts/AlertFeedNotice.js';
import AlertNotice from '../components/alerts/AlertNotice.js';
import AlertsPlaceholder from '../components/alerts/AlertsPlaceholder.js';
import Button from '../components/common/Button.js';
import EmptyState from '../components/common/EmptyState.js';
import Notice from '../components/common/Notice.js';
import Screen from '../components/common/Screen.js';
import { AGENCY_NAMES, getAgencyId } from '../domain/agencies.js';
import { useAlert } from '../hooks/alerts/useAlerts.js';
import { useOpenUrl } from '../hooks/useOpenUrl.js';

const AlertDetailScreen = ({ navigation, route }) => {
  const openUrl = useOpenUrl();
  const { alert, hasEnded, feed } = useAlert(route.params.alertId);

  if (!alert) {
    return (
      <Screen title="Alert">
        {hasEnded ? (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="This alert has ended"
            message="It’s no longer in effect."
            actions={[{ label: 'See current alerts', onPress: () => navigation.replace('Alerts') }]}
          />
        ) : (
          <AlertsPlaceholder feed={feed} />
        )}
      </Screen>
    );
  }

  return (
    <Screen title="Alert">
      {hasEnded && <Notice tone="success" icon={CircleCheck} title="This alert has ended." />}
      {!hasEnded && feed.problem && <AlertFeedNotice feed={feed} />}
      <AlertNotice alert={alert} />
      <AffectedServices alert={alert} />
      {Boolean(alert.url) && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={`Open on ${AGENCY_NAMES[getAgencyId(alert.id)]}’s website`}
          onPress={() => openUrl(alert.url)}
        />
      )}
    </Screen>
  );
};

export default AlertDetailScreen;
