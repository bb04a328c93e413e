import OfferPage from '../components/premium/OfferPage.js';
import SubscriberPage from '../components/premium/SubscriberPage.js';
import { useIsPremium } from '../hooks/premium/useIsPremium.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';

const PremiumScreen = ({ route }) => {
  const isPremium = useIsPremium();
  const Page = isPremium ? SubscriberPage : OfferPage;
  useAnnouncement(isPremium && 'You have Premium');

  return <Page featureId={route.params?.feature} />;
};

export default PremiumScreen;
