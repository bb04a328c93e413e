import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { FREE_FAVORITE_LIMIT } from '../../domain/favorites.js';
import Notice from '../common/Notice.js';
import SectionLabel from '../common/SectionLabel.js';

/** Introduces the favorites that are over the free limit after a subscription has lapsed. */
const ExtraFavoritesHeader = () => {
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel>Read-only</SectionLabel>
      <Notice
        icon={Lock}
        title="Premium has ended."
        message={`Only your first ${FREE_FAVORITE_LIMIT} favorites can be reordered.`}
        onPress={() => navigation.navigate('Premium', { feature: 'favorites' })}
      />
    </>
  );
};

export default ExtraFavoritesHeader;
