import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { RefreshControl, ScrollView } from 'react-native';
import { formatFavoriteUsage } from '../../domain/favorites.js';
import { useBoardRefreshControl } from '../../hooks/boards/useBoardRefreshControl.js';
import { useFavoriteLimit, useFavoritesScope } from '../../hooks/favorites/useFavorites.js';
import BoardAlerts from '../alerts/BoardAlerts.js';
import ConnectionNotice from '../board/ConnectionNotice.js';
import Button from '../common/Button.js';
import Footnote from '../common/Footnote.js';
import { useContentStyle } from '../common/Screen.js';
import ExtraFavoritesHeader from './ExtraFavoritesHeader.js';
import FavoriteCard from './FavoriteCard.js';

/** Each favorite with its departures. `boards` are keyed by favorite id; `extras` are over the limit. */
const FavoritesList = ({ favorites, extras, boards, connection }) => {
  const navigation = useNavigation();
  const contentStyle = useContentStyle({ isTab: true });
  const refreshControlProps = useBoardRefreshControl(connection);
  const scope = useFavoritesScope();
  const limit = useFavoriteLimit();

  const renderCard = (favorite) => (
    <FavoriteCard
      key={favorite.id}
      favorite={favorite}
      board={boards.find(({ key }) => key === favorite.id)}
    />
  );

  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={contentStyle}
    >
      <ConnectionNotice connection={connection} />
      <BoardAlerts {...scope} />
      {favorites.map(renderCard)}
      {extras.length > 0 && <ExtraFavoritesHeader />}
      {extras.map(renderCard)}
      {favorites.length < limit && (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label="Find another stop"
          onPress={() => navigation.navigate('Search', { purpose: 'stop' })}
        />
      )}
      <Footnote isCentered>{formatFavoriteUsage(favorites.length + extras.length, limit)}</Footnote>
      <Button
        isCompact
        variant="plain"
        icon={Megaphone}
        label="All alerts"
        onPress={() => navigation.navigate('Alerts')}
      />
    </ScrollView>
  );
};

export default FavoritesList;
