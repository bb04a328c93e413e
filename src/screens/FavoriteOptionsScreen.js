import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import Card from '../components/common/Card.js';
import Footnote from '../components/common/Footnote.js';
import Icon from '../components/common/Icon.js';
import ListRow from '../components/common/ListRow.js';
import RouteBadge from '../components/common/RouteBadge.js';
import SheetScreen from '../components/common/SheetScreen.js';
import { SPACING } from '../config/theme.js';
import { findFavorite, formatFavoriteUsage } from '../domain/favorites.js';
import { getSpokenRouteName } from '../domain/stops/routeNames.js';
import {
  useFavoriteLimit,
  useFavorites,
  useFavoriteToggle,
} from '../hooks/favorites/useFavorites.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';

/** Chooses between the whole stop and single routes at it. Each choice is one favorite. */
const FavoriteOptionsScreen = ({ navigation, route: { params } }) => {
  const catalog = useStopCatalog();
  const favorites = useFavorites();
  const limit = useFavoriteLimit();
  const toggleFavorite = useFavoriteToggle({
    onLimitReached: () => navigation.replace('FavoriteLimit'),
    // Over the limit, after a lapse, a second tap cannot add the favorite back.
    offersUndo: favorites.length > limit,
  });
  const stop = catalog.getStop(params.stopId);

  function getCheckboxProps(routeId) {
    const target = { stopId: stop.id, routeId };
    const isChecked = Boolean(findFavorite(favorites, target));
    return {
      role: 'checkbox',
      'aria-checked': isChecked,
      trailing: (
        <Icon
          icon={Star}
          size={22}
          color={isChecked ? 'favorite' : 'outline'}
          fill={isChecked ? 'favorite' : undefined}
        />
      ),
      onPress: () => toggleFavorite(target),
    };
  }

  return (
    <SheetScreen title={`Favorite ${stop.name}`}>
      <Card isList style={styles.list}>
        <ListRow
          title="Whole stop"
          subtitle="Every route that stops here"
          label="Whole stop"
          {...getCheckboxProps(null)}
        />
        {stop.routeIds.map(catalog.getRoute).map((route) => (
          <ListRow
            key={route.id}
            leading={<RouteBadge route={route} />}
            title={`${getSpokenRouteName(route)} only`}
            subtitle={route.mode === 'rail' ? undefined : route.longName}
            {...getCheckboxProps(route.id)}
          />
        ))}
      </Card>
      <Footnote isCentered>{formatFavoriteUsage(favorites.length, limit)}</Footnote>
    </SheetScreen>
  );
};

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg, borderRadius: 0, boxShadow: 'none' },
});

export default FavoriteOptionsScreen;
