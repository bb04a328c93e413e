import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { formatSummary, summarizeAlert } from '../../domain/alerts/alertSummary.js';
import { formatEndTime, formatStartTime, splitParagraphs } from '../../domain/alerts/alertText.js';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Divider from '../common/Divider.js';
import Tag from '../common/Tag.js';
import { ALERT_EFFECTS } from './alertEffects.js';

/** An alert's title, times and full text. */
const AlertNotice = ({ alert }) => {
  const now = useNow();
  const { name, icon, tone } = ALERT_EFFECTS[alert.effect];
  const title = formatSummary(summarizeAlert(alert, useStopCatalog()));
  const times = [
    { label: 'From', text: formatStartTime(alert.activeFrom, now) },
    { label: 'Until', text: formatEndTime(alert.activeTo, now) },
  ];

  return (
    <>
      <Card isPadded>
        <Tag text={name} icon={icon} tone={tone} style={styles.tag} />
        <View style={styles.block}>
          <AppText isHeading variant="sheetTitle">
            {title}
          </AppText>
          {!title.includes(alert.header) && <AppText color="secondaryText">{alert.header}</AppText>}
        </View>
        <Divider />
        <View style={styles.times}>
          {times.map(({ label, text }) => (
            <View key={label} accessible style={styles.time}>
              <AppText variant="secondary" color="secondaryText">
                {label}
              </AppText>
              <AppText variant="row">{text}</AppText>
            </View>
          ))}
        </View>
      </Card>
      {Boolean(alert.body) && (
        <Card isPadded>
          {splitParagraphs(alert.body).map(({ heading, text }, index) => (
            <View key={index} style={styles.block}>
              {Boolean(heading) && (
                <AppText isHeading variant="heading">
                  {heading}
                </AppText>
              )}
              {Boolean(text) && <AppText selectable>{text}</AppText>}
            </View>
          ))}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start' },
  block: { gap: SPACING.xs },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  time: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
});

export default AlertNotice;
