// Metra's GTFS disagrees with Metra's accessibility pages for these stations, as compared in
// October 2026 by the project aconaway1/step-free-chicago-transit.

/** Accessible, although wheelchair_boarding is 0 (unknown). */
const ACCESSIBLE_STOP_IDS = new Set([
  '79TH-UP',
  '87TH-UP',
  '103RD-UP',
  'CICERO',
  'CUMBERLAND',
  'GRAND-CIC',
  'HANSONPK',
  'HAZELCREST',
  'HIGHLANDS',
  'STONEAVE',
]);

/** Only partly accessible, although wheelchair_boarding is 1. */
const PARTLY_ACCESSIBLE_STOP_IDS = new Set([
  '91ST-BEV',
  '107TH-BEV',
  '115TH-BEV',
  '119TH-BEV',
  'BRAESIDE',
  'BROOKFIELD',
  'CLARNDNHIL',
  'LONGWOOD',
  'RIVERSIDE',
  'FAIRVIEWDG',
]);

/** Returns the corrected wheelchair_boarding of a Metra stop. Partial access counts as unknown. */
export function getMetraWheelchairBoarding({ gtfsId, wheelchairBoarding }) {
  if (wheelchairBoarding === 0 && ACCESSIBLE_STOP_IDS.has(gtfsId)) return 1;
  if (wheelchairBoarding === 1 && PARTLY_ACCESSIBLE_STOP_IDS.has(gtfsId)) return 0;
  return wheelchairBoarding;
}
