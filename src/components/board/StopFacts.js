import Accessibility from 'lucide-react-native/icons/accessibility';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { getOutageTitle } from '../../domain/alerts/alertSummary.js';
import { getStepFreeText, getStopKind } from '../../domain/stops/stopText.js';
import { useElevatorOutages } from '../../hooks/alerts/useAlerts.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tag from '../common/Tag.js';

/** "L station · Step-free". An elevator outage replaces the step-free text unless hideOutage. */
const StopFacts = ({ stop, hideOutage }) => {
  const outages = useElevatorOutages();
  const outage = hideOutage ? undefined : outages.get(stop.id)?.[0];
  const stepFreeText = outage ? null : getStepFreeText(stop);
  const hasIcon = Boolean(stepFreeText) && stop.stepFree;
  const text = hasIcon
    ? `${getStopKind(stop)} ·`
    : [getStopKind(stop), stepFreeText].filter(Boolean).join(' · ');

  return (
    <View style={styles.facts}>
      <AppText variant="secondary" color="secondaryText" style={styles.shrinking}>
        {text}
      </AppText>
      {hasIcon && (
        <View style={styles.stepFree}>
          <Icon icon={Accessibility} color="secondaryText" size={13} />
          <AppText variant="secondary" color="secondaryText">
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
  stepFree: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinking: { flexShrink: 1 },
});

export default StopFacts;
