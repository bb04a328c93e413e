import { useNavigation } from '@react-navigation/native';
import { useSubscription } from '../../hooks/premium/useSubscription.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Screen from '../common/Screen.js';
import SectionLabel from '../common/SectionLabel.js';
import FeatureList from './FeatureList.js';
import ManageSubscriptionRow from './ManageSubscriptionRow.js';
import PremiumHero from './PremiumHero.js';
import RecoveryCodeCard from './RecoveryCodeCard.js';
import SubscriptionNotice from './SubscriptionNotice.js';

/** The Premium screen for a subscriber. With featureId, it leads back to where the rider was. */
const SubscriberPage = ({ featureId }) => {
  const navigation = useNavigation();
  const { summary } = useSubscription();

  return (
    <Screen
      title="Premium"
      footer={featureId && <Button label="Continue" onPress={() => navigation.goBack()} />}
    >
      <SubscriptionNotice />
      <PremiumHero title="You have Premium" message={summary} />
      <RecoveryCodeCard />
      <Card>
        <ManageSubscriptionRow />
      </Card>
      <SectionLabel>Included</SectionLabel>
      <FeatureList firstFeatureId={featureId} tone="success" />
    </Screen>
  );
};

export default SubscriberPage;
