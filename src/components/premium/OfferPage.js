import { useTheme } from '../../hooks/useTheme.js';
import Screen from '../common/Screen.js';
import FeatureList from './FeatureList.js';
import { PREMIUM_FEATURES } from './premiumFeatures.js';
import PremiumHero from './PremiumHero.js';
import PurchasePanel from './PurchasePanel.js';
import RestoreOptions from './RestoreOptions.js';
import SubscriptionNotice from './SubscriptionNotice.js';
import SubscriptionTerms from './SubscriptionTerms.js';

/** The Premium screen for a rider on the free tier. */
const OfferPage = ({ featureId }) => {
  // At large text sizes a pinned panel would cover most of a small screen.
  const isPanelPinned = !useTheme().isLargeText;
  const feature = PREMIUM_FEATURES.find(({ id }) => id === featureId);

  return (
    <Screen title="Premium" footer={isPanelPinned && <PurchasePanel />}>
      <SubscriptionNotice />
      <PremiumHero
        title={feature?.headline ?? 'Let your phone watch the clock'}
        message="Alarms, alerts and widgets for your daily ride. Still no account and no ads."
      />
      {!isPanelPinned && <PurchasePanel />}
      <FeatureList firstFeatureId={featureId} />
      <RestoreOptions />
      <SubscriptionTerms />
    </Screen>
  );
};

export default OfferPage;
