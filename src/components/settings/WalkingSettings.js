import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import {
  selectSettings,
  settingsChanged,
  TIGHT_MINUTES_RANGE,
} from '../../store/boards/settingsSlice.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import SegmentedControl from '../common/SegmentedControl.js';
import Stepper from '../common/Stepper.js';

const WALK_SPEED_OPTIONS = [
  { value: 1, text: 'Slow' },
  { value: 1.3, text: 'Normal' },
  { value: 1.6, text: 'Fast' },
];

const MPH_PER_MPS = 2.237;

const WalkingSettings = () => {
  const dispatch = useDispatch();
  const { walkSpeedMps, tightMinutes } = useSelector(selectSettings);

  return (
    <Card isList>
      <View style={styles.setting}>
        <View>
          <AppText variant="row">Walking speed</AppText>
          <AppText variant="secondary" color="secondaryText">
            Walk times assume {(walkSpeedMps * MPH_PER_MPS).toFixed(1)} mph
          </AppText>
        </View>
        <SegmentedControl
          label="Walking speed"
          options={WALK_SPEED_OPTIONS}
          value={walkSpeedMps}
          onChange={(value) => dispatch(settingsChanged({ walkSpeedMps: value }))}
        />
      </View>
      <View style={[styles.setting, styles.wrapping]}>
        <View style={styles.text}>
          <AppText variant="row">Tight threshold</AppText>
          <AppText variant="secondary" color="secondaryText">
            Tight means under {tightMinutes} min to spare
          </AppText>
        </View>
        <Stepper
          label="tight threshold"
          text={`${tightMinutes} min`}
          value={tightMinutes}
          {...TIGHT_MINUTES_RANGE}
          onChange={(value) => dispatch(settingsChanged({ tightMinutes: value }))}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  setting: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

export default WalkingSettings;
