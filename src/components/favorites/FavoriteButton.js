import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useFavorites, useFavoriteToggle } from '../../hooks/favorites/useFavorites.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import IconButton from '../common/IconButton.js';

function getLabel(isFavorite, hasOptions) {
  if (!isFavorite) return 'Add to favorites';
  return hasOptions ? 'Edit favorite' : 'Remove from favorites';
}

/** Toggles a stop that has one route. At any other stop, it asks for the whole stop or a route. */
const FavoriteButton = ({ stopId, variant = 'floating' }) => {
  const navigation = useNavigation();
  const stop = useStopCatalog().getStop(stopId);
  const stopFavorites = useFavorites().filter((favorite) => favorite.stopId === stopId);
  const toggleFavorite = useFavoriteToggle({
    onLimitReached: () => navigation.navigate('FavoriteLimit'),
  });
  const isFavorite = stopFavorites.length > 0;
  const hasOptions = stop.routeIds.length > 1;

  function handlePress() {
    if (hasOptions) navigation.navigate('FavoriteOptions', { stopId });
    else toggleFavorite(stopFavorites[0] ?? { stopId, routeId: null });
  }

  return (
    <IconButton
      icon={Star}
      variant={variant}
      color={isFavorite ? 'favorite' : 'text'}
      fill={isFavorite ? 'favorite' : undefined}
      label={getLabel(isFavorite, hasOptions)}
      onPress={handlePress}
    />
  );
};

export default FavoriteButton;
