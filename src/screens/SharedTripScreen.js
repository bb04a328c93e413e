import SharedTrip from '../components/trip/SharedTrip.js';

// A second link changes the params of the open screen, and must not inherit its trip.
const SharedTripScreen = ({ route: { params } }) => (
  <SharedTrip key={params.code} code={params.code} />
);

export default SharedTripScreen;
