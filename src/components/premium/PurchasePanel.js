import { formatOfferPrice } from '../../domain/premium/entitlement.js';
import { useOffer } from '../../hooks/premium/useOffer.js';
import Button from '../common/Button.js';
import Footnote from '../common/Footnote.js';
import BillingNotice from './BillingNotice.js';

/** The price and the subscribe button, or the state of a purchase that is still open. */
const PurchasePanel = ({ purchase }) => {
  const { offer, isLoading, reloadOffer } = useOffer();
  const { outcome, isBusy, isPurchaseOpen, purchasePlan, checkPurchase } = purchase;

  if (isPurchaseOpen) {
    return (
      <>
        <BillingNotice outcome={outcome} />
        <Button
          label={outcome === 'pending' ? 'Check again' : 'Try again'}
          isBusy={isBusy}
          onPress={checkPurchase}
        />
      </>
    );
  }
  if (isLoading) return <Button label="Getting the price" isBusy />;
  if (!offer) {
    return (
      <>
        <BillingNotice outcome="storeUnavailable" />
        <Button label="Try again" onPress={reloadOffer} />
      </>
    );
  }
  return (
    <>
      <BillingNotice outcome={outcome} />
      <Button
        label={`Subscribe for ${formatOfferPrice(offer)}`}
        isBusy={isBusy}
        onPress={() => purchasePlan(offer.planId)}
      />
      <Footnote isCentered>Renews automatically. Cancel anytime.</Footnote>
    </>
  );
};

export default PurchasePanel;
