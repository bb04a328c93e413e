import SheetScreen from '../components/common/SheetScreen.js';
import AlightingPicker from '../components/trip/AlightingPicker.js';
import { useTheme } from '../hooks/useTheme.js';

const REGULAR_SHEET = { title: 'Where are you getting off?', snapPoints: ['88%'] };

// The title does not scroll, so it must leave room for the stops. At 100%, the library leaves the
// sheet where it was when the window is resized.
const LARGE_TEXT_SHEET = { title: 'Pick your stop', snapPoints: ['99%'] };

const AlightingPickerScreen = ({ route: { params } }) => (
  <SheetScreen {...(useTheme().isLargeText ? LARGE_TEXT_SHEET : REGULAR_SHEET)}>
    <AlightingPicker key={params.departure.tripId} departure={params.departure} />
  </SheetScreen>
);

export default AlightingPickerScreen;
