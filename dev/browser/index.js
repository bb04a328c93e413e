import { registerRootComponent } from 'expo';
import { createAppShell } from '../../src/services/appShell.js';
import PanelTheme from '../panel/PanelTheme.js';
import PreviewLoader from '../preview/PreviewLoader.js';
import DesktopPage from './DesktopPage.js';
import { ignoreClicksAfterDrag } from './ignoreClicksAfterDrag.js';
import { lockClippedViews } from './lockClippedViews.js';
import PhoneScreen from './PhoneScreen.js';
import { startPreview } from './startPreview.js';

const DESKTOP_MIN_WIDTH = 800;

function registerDesktopPage() {
  createAppShell().loadFonts();
  registerRootComponent(() => (
    <PanelTheme>
      <DesktopPage />
    </PanelTheme>
  ));
}

function registerPhoneScreen() {
  ignoreClicksAfterDrag();
  lockClippedViews();
  const pendingPreview = startPreview();
  registerRootComponent(() => (
    <PreviewLoader pendingPreview={pendingPreview}>
      {(preview) => <PhoneScreen preview={preview} />}
    </PreviewLoader>
  ));
}

if (window.innerWidth >= DESKTOP_MIN_WIDTH) registerDesktopPage();
else registerPhoneScreen();
