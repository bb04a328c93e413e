import { usePurchase } from '../../hooks/premium/usePurchase.js';
import { useSubscription } from '../../hooks/premium/useSubscription.js';
import { useTheme } from '../../hooks/useTheme.js';
import Card from '../common/Card.js';
import Screen from '../common/Screen.js';
import FeatureList from './FeatureList.js';
import ManageSubscriptionRow from './ManageSubscriptionRow.js';
import { PREMIUM_FEATURES } from './premiumFeatures.js';
import PremiumHero from './PremiumHero.js';
import PurchasePanel from './PurchasePanel.js';
import RestoreOptions from './RestoreOptions.js';
import SubscriptionNotice from './SubscriptionNotice.js';
import SubscriptionTerms from './SubscriptionTerms.js';

/** The Premium screen for a rider on the free tier. */
const OfferPage = ({ featureId }) => {
  const panel = <PurchasePanel purchase={usePurchase()} />;
  // At large text sizes a pinned panel would cover most of a small screen.
  const isPanelPinned = !useTheme().isLargeText;
  // A failed payment is reported as a lapse, and is fixed on the store's own page.
  const hasSubscribed = useSubscription().state !== 'none';
  const feature = PREMIUM_FEATURES.find(({ id }) => id === featureId);

  return (
    <Screen title="Premium" footer={isPanelPinned && panel}>
      <SubscriptionNotice />
      <PremiumHero
        title={feature?.headline ?? 'Let your phone watch the clock'}
        message="Alarms, alerts and widgets for your daily ride. Still no account and no ads."
      />
      {!isPanelPinned && panel}
      <FeatureList firstFeatureId={featureId} />
      <RestoreOptions />
      {hasSubscribed && (
        <Card>
          <ManageSubscriptionRow />
        </Card>
      )}
      <SubscriptionTerms />
    </Screen>
  );
};

export default OfferPage;
