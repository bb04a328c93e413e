import CircleCheck from 'lucide-react-native/icons/circle-check';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { groupAlerts } from '../../domain/alerts/alerts.js';
import { useFavoritesScope } from '../../hooks/favorites/useFavorites.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import Card from '../common/Card.js';
import Divider from '../common/Divider.js';
import EmptyState from '../common/EmptyState.js';
import { useContentStyle } from '../common/Screen.js';
import SectionLabel from '../common/SectionLabel.js';
import AlertFeedNotice from './AlertFeedNotice.js';
import AlertRow from './AlertRow.js';

function getSections({ relevant, outages, disruptions, notices }) {
  return [
    { key: 'relevant', title: 'On your routes', data: relevant },
    { key: 'outages', title: 'Elevators and access', data: outages },
    {
      key: 'disruptions',
      title: relevant.length > 0 ? 'Other delays and detours' : 'Delays and detours',
      data: disruptions,
    },
    { key: 'notices', title: 'Service notices', data: notices },
  ].filter(({ data }) => data.length > 0);
}

const renderSectionHeader = ({ section }) => (
  <SectionLabel style={styles.label}>{section.title}</SectionLabel>
);

/** Each row is its own slice of the section's card, so that a long section is virtualized. */
const renderAlert = ({ item, index, section }) => (
  <Card
    style={[
      index > 0 && styles.joinedAbove,
      index < section.data.length - 1 ? styles.joinedBelow : styles.last,
    ]}
  >
    {index > 0 && <Divider />}
    <AlertRow alert={item} />
  </Card>
);

/** Every alert of useAlertFeed. Delays and detours within `scope` or of a favorite come first. */
const AlertList = ({ feed, scope }) => {
  const contentStyle = useContentStyle();
  const refreshControlProps = useRefreshControl(feed);
  const sections = getSections(groupAlerts(feed.alerts, scope, useFavoritesScope()));
  const isCurrent = !feed.problem && feed.outdatedAgencyIds.length === 0;

  return (
    <SectionList
      sections={sections}
      keyExtractor={(alert) => alert.id}
      renderItem={renderAlert}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<AlertFeedNotice feed={feed} style={styles.last} />}
      ListEmptyComponent={
        <EmptyState
          icon={CircleCheck}
          tone={isCurrent ? 'success' : 'neutral'}
          title="No alerts"
          message={
            isCurrent
              ? 'CTA and Metra report no delays, detours or elevator outages.'
              : 'There were none at the last update.'
          }
        />
      }
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: 0 },
  label: { marginBottom: SPACING.sm },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  last: { marginBottom: SPACING.md },
});

export default AlertList;
