import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../src/App.js';
import { getPhoneSize } from './phoneSizes.js';
import SystemBars from './SystemBars.js';

/** A phone's scroll indicators take no width. */
const HIDDEN_SCROLLBARS = '* { scrollbar-width: none; }';

/** The app alone, with the safe area of a phone of the window's size. */
const PhoneScreen = ({ preview }) => {
  const { width, height } = useWindowDimensions();
  const { insets } = getPhoneSize(width);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <style>{HIDDEN_SCROLLBARS}</style>
        <App services={preview.services} />
        <SystemBars preview={preview} insets={insets} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};

export default PhoneScreen;
