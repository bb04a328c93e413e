import { TextWidget } from 'react-native-android-widget';

/** A widget cannot grow or scroll, so its text keeps one size. */
const WidgetText = ({ text, size, weight = '400', color, maxLines = 1, style }) => (
  <TextWidget
    text={text}
    maxLines={maxLines}
    truncate="END"
    allowFontScaling={false}
    style={{ fontSize: size, fontWeight: weight, color, ...style }}
  />
);

export default WidgetText;
