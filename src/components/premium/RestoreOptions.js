import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator } from 'react-native';
import { STORES } from '../../config/premium.js';
import { useBillingAction } from '../../hooks/premium/useBillingAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../hooks/useTheme.js';
import { restorePremium } from '../../store/premium/billingThunks.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import SectionLabel from '../common/SectionLabel.js';
import BillingNotice from './BillingNotice.js';

const RestoreOptions = () => {
  const navigation = useNavigation();
  const { billing } = useServices();
  const { colors } = useTheme();
  const { outcome, isBusy, runAction } = useBillingAction();

  return (
    <>
      <SectionLabel>Already subscribed?</SectionLabel>
      <Card isList>
        <ListRow
          icon={RotateCcw}
          tone="neutral"
          title="Restore purchase"
          subtitle={`Look for it in ${STORES[billing.storeName].name}`}
          trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={() => runAction(restorePremium())}
        />
        <ListRow
          icon={KeyRound}
          tone="neutral"
          title="Enter a recovery code"
          subtitle="From any phone that has Premium"
          onPress={() => navigation.navigate('RecoveryCodeEntry')}
        />
      </Card>
      {!isBusy && <BillingNotice outcome={outcome} />}
    </>
  );
};

export default RestoreOptions;
