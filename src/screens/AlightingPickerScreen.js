import SheetScreen from '../components/common/SheetScreen.js';
import AlightingPicker from '../components/trip/AlightingPicker.js';

const SNAP_POINTS = ['88%'];

const AlightingPickerScreen = ({ route: { params } }) => (
  <SheetScreen title="Where are you getting off?" snapPoints={SNAP_POINTS}>
    <AlightingPicker key={params.departure.tripId} departure={params.departure} />
  </SheetScreen>
);

export default AlightingPickerScreen;
