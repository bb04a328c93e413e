import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { findBoardDisruptions, findRouteDetours } from '../../domain/alerts/alerts.js';
import { useAlerts } from '../../hooks/alerts/useAlerts.js';
import { useFavoritesScope } from '../../hooks/favorites/useFavorites.js';
import { useNow } from '../../hooks/useNow.js';
import { selectFollowedTrip } from '../../store/trip/tripSlice.js';
import AlertBanner from './AlertBanner.js';

/** The followed trip's detour, then one banner for the board's other delays and detours. */
const BoardAlerts = ({ stopIds, routeIds, style }) => {
  const navigation = useNavigation();
  const alerts = useAlerts();
  const favoritesScope = useFavoritesScope();
  const tripRouteId = useSelector((state) => selectFollowedTrip(state)?.routeId);
  const [tripDetour] = findRouteDetours(alerts, tripRouteId, useNow());
  const scope = { stopIds, routeIds: tripRouteId ? [...routeIds, tripRouteId] : routeIds };
  const disruptions = findBoardDisruptions(alerts, scope, favoritesScope).filter(
    (alert) => alert !== tripDetour,
  );

  if (!tripDetour && disruptions.length === 0) return null;

  return (
    <View style={[styles.banners, style]}>
      {tripDetour && <AlertBanner isOnTrip alert={tripDetour} routeIds={[tripRouteId]} />}
      {disruptions.length > 0 && (
        <AlertBanner
          alert={disruptions[0]}
          routeIds={[...scope.routeIds, ...favoritesScope.routeIds]}
          moreCount={disruptions.length - 1}
          onMorePress={() => navigation.navigate('Alerts', { scope })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
});

export default BoardAlerts;
