import Accessibility from 'lucide-react-native/icons/accessibility';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { getOutageTitle } from '../../domain/alertSummary.js';
import { getStepFreeText, getStopKind } from '../../domain/stopText.js';
import { useElevatorOutages } from '../../hooks/useAlerts.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tag from '../common/Tag.js';

/** "L station · Step-free". An elevator outage replaces the step-free text unless hideOutage. */
const StopFacts = ({ stop, hideOutage }) => {
  const outages = useElevatorOutages();
  const outage = hideOutage ? undefined : outages.get(stop.id)?.[0];
  const stepFreeText = outage ? null : getStepFreeText(stop);

  return (
    <View style={styles.facts}>
      <AppText variant="secondary" color="secondaryText">
        {getStopKind(stop)}
        {Boolean(stepFreeText) && ' ·'}
      </AppText>
      {Boolean(stepFreeText) && (
        <View style={styles.stepFree}>
          {stop.stepFree && <Icon icon={Accessibility} color="secondaryText" size={13} />}
          <AppText variant="secondary" color="secondaryText" style={styles.shrinking}>
            {stepFreeText}
          </AppText>
        </View>
      )}
      {outage && <Tag tone="danger" icon={Accessibility} text={getOutageTitle(outage)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  stepFree: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinking: { flexShrink: 1 },
});

export default StopFacts;
