import Card from '../../src/components/common/Card.js';
import FakeChoice from './FakeChoice.js';

const SUBSCRIPTION_OPTIONS = {
  none: 'None',
  pending: 'Awaiting payment',
  active: 'Active',
  lapsed: 'Lapsed',
};

const SCRIPT_OPTIONS = {
  success: 'Succeeds',
  cancel: 'Rider cancels',
  refusal: 'Card declined',
  pending: 'Needs approval',
  timeout: 'Server times out',
  storeOutage: 'Store is down',
};

const PremiumSection = ({ preview: { services } }) => (
  <Card isList>
    <FakeChoice
      fake={services.billing}
      field="subscription"
      title="Subscription in the store"
      hint="The tier changes once the server confirms it, which needs PostgreSQL."
      options={SUBSCRIPTION_OPTIONS}
    />
    <FakeChoice
      fake={services.billing}
      field="script"
      title="The next purchase"
      options={SCRIPT_OPTIONS}
    />
  </Card>
);

export default PremiumSection;
