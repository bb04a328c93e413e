import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../src/App.js';
import { getPhoneSize } from './phoneSizes.js';
import SystemBars from './SystemBars.js';

/** The app alone, with the safe area of a phone of the window's size. */
const PhoneScreen = ({ preview }) => {
  const { width, height } = useWindowDimensions();
  const { insets } = getPhoneSize(width);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <App services={preview.services} />
        <SystemBars preview={preview} insets={insets} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};

export default PhoneScreen;
