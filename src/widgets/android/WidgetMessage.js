import { FlexWidget } from 'react-native-android-widget';
import WidgetText from './WidgetText.js';

const WidgetMessage = ({ title, message, palette }) => (
  <FlexWidget>
    {Boolean(title) && (
      <WidgetText text={title} size={14} weight="semibold" color={palette.text} maxLines={2} />
    )}
    <WidgetText text={message} size={12} color={palette.secondaryText} maxLines={3} />
  </FlexWidget>
);

export default WidgetMessage;
