/** Where the scenario panel and the end-to-end tests can put the rider. */
export const PLACES = {
  clarkAndBelmont: { name: 'Clark & Belmont', lat: 41.9406, lon: -87.6508 },
  stateAndMadison: { name: 'State & Madison', lat: 41.882, lon: -87.6278 },
  canalAndMadison: { name: 'Canal & Madison', lat: 41.8815, lon: -87.639 },
  merchandiseMart: { name: 'Merchandise Mart', lat: 41.8885, lon: -87.6352 },
  evanston: { name: 'Evanston', lat: 42.0468, lon: -87.6818 },
  naperville: { name: 'Naperville', lat: 41.7772, lon: -88.1473 },
  montroseHarbor: { name: 'Montrose Harbor', lat: 41.9622, lon: -87.638 },
  milwaukee: { name: 'Milwaukee, WI', lat: 43.0389, lon: -87.9065 },
};

export const DEFAULT_PLACE_ID = 'clarkAndBelmont';

export function getPlacePoint(placeId) {
  const place = PLACES[placeId];
  if (!place) throw new RangeError(`placeId "${placeId}" is not one of ${Object.keys(PLACES)}`);
  return { lat: place.lat, lon: place.lon };
}
