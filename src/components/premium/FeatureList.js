import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import { PREMIUM_FEATURES } from './premiumFeatures.js';

/** Lists what Premium includes, starting with the feature that led the rider here. */
const FeatureList = ({ firstFeatureId, tone }) => {
  const features = [
    ...PREMIUM_FEATURES.filter(({ id }) => id === firstFeatureId),
    ...PREMIUM_FEATURES.filter(({ id }) => id !== firstFeatureId),
  ];

  return (
    <Card isList>
      {features.map(({ id, icon, title, description }) => (
        <ListRow key={id} icon={icon} tone={tone} title={title} subtitle={description} />
      ))}
    </Card>
  );
};

export default FeatureList;
