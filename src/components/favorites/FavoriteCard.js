import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { describeFavorite } from '../../domain/favorites.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { removeFavorite } from '../../store/favorites/favoritesSlice.js';
import DepartureRows from '../board/DepartureRows.js';
import StopHeading from '../board/StopHeading.js';
import Card from '../common/Card.js';
import Divider from '../common/Divider.js';
import ListRow from '../common/ListRow.js';
import Tag from '../common/Tag.js';
import RemoveButton from './RemoveButton.js';

/** A favorite's departures. Without a `board`, its stop or route has left the stop list. */
const FavoriteCard = ({ favorite, board }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const catalog = useStopCatalog();

  if (!board) {
    const { title, subtitle } = describeFavorite(favorite, catalog);
    const removeButton = (
      <RemoveButton name={title} onPress={() => dispatch(removeFavorite(favorite))} />
    );
    return (
      <Card>
        <ListRow
          icon={MapPinOff}
          tone="neutral"
          title={title}
          subtitle={subtitle}
          trailing={removeButton}
        />
      </Card>
    );
  }

  return (
    <Card>
      <StopHeading
        board={board}
        onPress={() => navigation.push('StopDetail', { stopId: favorite.stopId })}
      />
      {favorite.routeId !== null && (
        <Tag
          tone="neutral"
          text={`${getSpokenRouteName(catalog.getRoute(favorite.routeId))} only`}
          style={styles.routeTag}
        />
      )}
      <Divider />
      <DepartureRows board={board} />
    </Card>
  );
};

const styles = StyleSheet.create({
  routeTag: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.xs,
    marginBottom: SPACING.sm + SPACING.xxs,
    marginHorizontal: SPACING.md,
  },
});

export default FavoriteCard;
