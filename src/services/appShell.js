import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Constants from 'expo-constants';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

/** Holds the splash screen until hideSplashScreen is called. */
export function createAppShell() {
  SplashScreen.preventAutoHideAsync();
  return {
    version: Constants.expoConfig.version,
    loadFonts: () =>
      Font.loadAsync({ Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold, Outfit_700Bold }),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
