import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from '../common/AppText.js';
import PreviewBadge from './PreviewBadge.js';

const LINE = { maxScale: 1, numberOfLines: 1 };

const WidgetPreviewColumn = ({ column }) => (
  <View style={styles.column}>
    <AppText {...LINE} variant="label" weight="bold">
      {column.stopName}
    </AppText>
    {column.rows.map(({ badge, headsign, times }) => (
      <View key={badge.text + headsign}>
        <View style={styles.line}>
          <PreviewBadge badge={badge} fontSize={10} />
          <AppText {...LINE} variant="caption" style={styles.headsign}>
            {headsign}
          </AppText>
        </View>
        <View style={styles.times}>
          <AppText {...LINE} variant="row" weight="bold">
            {times[0]}
          </AppText>
          {times.slice(1).map((time, index) => (
            <AppText
              key={index}
              {...LINE}
              variant="secondary"
              weight="medium"
              color="secondaryText"
            >
              {time}
            </AppText>
          ))}
        </View>
      </View>
    ))}
    {column.rows.length === 0 && (
      <AppText variant="secondary" color="secondaryText" maxScale={1}>
        {column.emptyText}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  times: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  headsign: { flex: 1 },
});

export default WidgetPreviewColumn;
