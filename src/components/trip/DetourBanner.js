import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { findRouteDetours } from '../../domain/alerts/alerts.js';
import { useNow } from '../../hooks/useNow.js';
import { selectActiveAlerts } from '../../store/alerts/alertsSlice.js';
import AlertBanner from '../alerts/AlertBanner.js';

/** The route's newest detour. A long bus route can have several, which "+2" lists. */
const DetourBanner = ({ routeId }) => {
  const navigation = useNavigation();
  const detours = findRouteDetours(useSelector(selectActiveAlerts), routeId, useNow());
  if (detours.length === 0) return null;

  return (
    <AlertBanner
      alert={detours[0]}
      routeIds={[routeId]}
      moreCount={detours.length - 1}
      onMorePress={() =>
        navigation.navigate('Alerts', { scope: { stopIds: [], routeIds: [routeId] } })
      }
    />
  );
};

export default DetourBanner;
