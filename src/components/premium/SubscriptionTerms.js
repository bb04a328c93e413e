import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { STORES } from '../../config/premium.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useServices } from '../../hooks/useServices.js';
import Button from '../common/Button.js';
import Footnote from '../common/Footnote.js';

/** The renewal terms and the two links that both stores require beside a subscription. */
const SubscriptionTerms = () => {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { billing } = useServices();
  const { name, termsUrl } = STORES[billing.storeName];

  return (
    <>
      <Footnote>
        {`Premium is billed through ${name}. It renews at the same price until you cancel, which you can do there up to 24 hours before a renewal. You keep it until the end of the period you paid for.`}
      </Footnote>
      <View style={styles.links}>
        <Button
          isCompact
          role="link"
          variant="plain"
          label="Terms of use"
          onPress={() => openUrl(termsUrl)}
        />
        <Button
          isCompact
          variant="plain"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

export default SubscriptionTerms;
