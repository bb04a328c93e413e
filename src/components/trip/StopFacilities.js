import Accessibility from 'lucide-react-native/icons/accessibility';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme.js';
import { getOutageTitle } from '../../domain/alerts/alertSummary.js';
import { getLineColor } from '../../domain/map/lineColor.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatList } from '../../utils/text.js';
import Icon from '../common/Icon.js';
import Tag from '../common/Tag.js';

/** Returns the spoken phrases for the marks that StopFacilities draws. */
export function describeFacilities({ isStepFree, outage, lines, hasMetra }) {
  const transferNames = [...lines.map((line) => line.longName), ...(hasMetra ? ['Metra'] : [])];
  return [
    outage ? getOutageTitle(outage) : isStepFree && 'step-free',
    transferNames.length > 0 && `transfer to ${formatList(transferNames)}`,
  ];
}

/** The marks after a stop's name, from useStopFacilities. They wrap with the parent's row. */
const StopFacilities = ({ isStepFree, outage, lines, hasMetra }) => {
  const theme = useTheme();
  const dotSize = theme.scaleIcon(10);

  return (
    <>
      {isStepFree && !outage && <Icon icon={Accessibility} color="secondaryText" size={14} />}
      {lines.length > 0 && (
        <View style={styles.dots}>
          {lines.map((line) => (
            <View
              key={line.id}
              style={[
                styles.dot,
                { width: dotSize, height: dotSize, backgroundColor: getLineColor(line, theme) },
              ]}
            />
          ))}
        </View>
      )}
      {hasMetra && <Tag text="Metra" tone="neutral" />}
      {outage && <Tag text={getOutageTitle(outage)} icon={Accessibility} tone="danger" />}
    </>
  );
};

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 5 },
  dot: { borderRadius: RADII.pill },
});

export default StopFacilities;
