import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useMemo } from 'react';
import BoardStatus from '../components/board/BoardStatus.js';
import EmptyState from '../components/common/EmptyState.js';
import IconButton from '../components/common/IconButton.js';
import Screen from '../components/common/Screen.js';
import ScreenHeader from '../components/common/ScreenHeader.js';
import FavoritesEditor from '../components/favorites/FavoritesEditor.js';
import FavoritesList from '../components/favorites/FavoritesList.js';
import { getFavoriteTargets } from '../domain/favorites.js';
import { useStopBoards } from '../hooks/boards/useStopBoards.js';
import { useFavoriteLimit, useFavorites } from '../hooks/favorites/useFavorites.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';

const FavoritesScreen = ({ navigation, route }) => {
  const catalog = useStopCatalog();
  const allFavorites = useFavorites();
  const limit = useFavoriteLimit();
  const targets = useMemo(() => getFavoriteTargets(allFavorites, catalog), [allFavorites, catalog]);
  const { boards, connection } = useStopBoards(targets);
  const lists = useMemo(
    () => ({ favorites: allFavorites.slice(0, limit), extras: allFavorites.slice(limit) }),
    [allFavorites, limit],
  );
  // A param, so that the limit message can open the editor.
  const isEditing = route.params?.isEditing ?? false;

  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ isEditing: false })),
    [navigation],
  );

  if (allFavorites.length === 0) {
    return (
      <Screen isTab title="Favorites">
        <EmptyState
          icon={Star}
          title="No favorites yet"
          message="Tap the star on a stop to keep it here and at the top of your boards."
          actions={[
            {
              label: 'Find a stop',
              icon: Search,
              onPress: () => navigation.navigate('Search', { purpose: 'stop' }),
            },
            { label: 'All alerts', icon: Megaphone, onPress: () => navigation.navigate('Alerts') },
          ]}
        />
      </Screen>
    );
  }

  const editButton = (
    <IconButton
      icon={isEditing ? Check : Pencil}
      color={isEditing ? 'primary' : 'text'}
      label={isEditing ? 'Done editing' : 'Edit favorites'}
      onPress={() => navigation.setParams({ isEditing: !isEditing })}
    />
  );

  return (
    <Screen isTab hasOwnList>
      <ScreenHeader isTab title="Favorites" actions={editButton}>
        <BoardStatus connection={connection} />
      </ScreenHeader>
      {isEditing ? (
        <FavoritesEditor {...lists} />
      ) : (
        <FavoritesList {...lists} boards={boards} connection={connection} />
      )}
    </Screen>
  );
};

export default FavoritesScreen;
