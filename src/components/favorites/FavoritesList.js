import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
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

/** A downtown station's card fills most of a screen. */
const INITIAL_CARD_COUNT = 5;

/** Each favorite with its departures. `boards` are keyed by favorite id; `extras` are over the limit. */
const FavoritesList = ({ favorites, extras, boards, connection }) => {
  const navigation = useNavigation();
  const contentStyle = useContentStyle({ isTab: true });
  const refreshControlProps = useBoardRefreshControl(connection);
  const scope = useFavoritesScope();
  const limit = useFavoriteLimit();

  const renderCard = ({ item: favorite }) => (
    <View style={styles.stack}>
      {favorite === extras[0] && <ExtraFavoritesHeader />}
      <FavoriteCard favorite={favorite} board={boards.find(({ key }) => key === favorite.id)} />
    </View>
  );
  const header = (
    <>
      <ConnectionNotice connection={connection} style={styles.notice} />
      <BoardAlerts {...scope} style={styles.notice} />
    </>
  );
  const footer = (
    <View style={styles.stack}>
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
    </View>
  );

  return (
    <FlatList
      data={[...favorites, ...extras]}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={3}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
};

const styles = StyleSheet.create({
  // The list spaces its own cells, so that an empty header leaves no gap.
  content: { gap: 0 },
  notice: { marginBottom: SPACING.md },
  stack: { gap: SPACING.md, marginBottom: SPACING.md },
});

export default FavoritesList;
