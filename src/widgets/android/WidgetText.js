import { TextWidget } from 'react-native-android-widget';
import { FONTS } from '../../config/theme.js';

/** A widget cannot grow or scroll, so its text keeps one size. app.config.js bundles the fonts. */
const WidgetText = ({ text, size, weight = 'medium', color, maxLines = 1 }) => (
  <TextWidget
    text={text}
    maxLines={maxLines}
    truncate="END"
    allowFontScaling={false}
    style={{ fontSize: size, fontFamily: FONTS[weight], color }}
  />
);

export default WidgetText;
