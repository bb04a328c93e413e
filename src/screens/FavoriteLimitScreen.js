import AppText from '../components/common/AppText.js';
import Button from '../components/common/Button.js';
import SheetScreen from '../components/common/SheetScreen.js';
import { describeFavoriteLimit } from '../domain/favorites.js';
import { useFavorites } from '../hooks/favorites/useFavorites.js';
import { useIsPremium } from '../hooks/premium/useIsPremium.js';

const FavoriteLimitScreen = ({ navigation }) => {
  const isPremium = useIsPremium();
  const favoriteCount = useFavorites().length;

  return (
    <SheetScreen title="Favorite limit reached">
      <AppText color="secondaryText">{describeFavoriteLimit(favoriteCount, isPremium)}</AppText>
      {!isPremium && (
        <Button
          label="See Premium"
          onPress={() => navigation.replace('Premium', { feature: 'favorites' })}
        />
      )}
      <Button
        label="Manage favorites"
        variant={isPremium ? 'primary' : 'secondary'}
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Favorites', params: { isEditing: true } })
        }
      />
    </SheetScreen>
  );
};

export default FavoriteLimitScreen;
