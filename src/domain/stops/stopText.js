/** "Southbound", "L station" or "Zone 2" */
export function getStopKind(stop) {
  if (stop.mode === 'bus') return stop.direction ?? 'Bus stop';
  if (stop.mode === 'rail') return 'L station';
  return stop.fareZone ? `Zone ${stop.fareZone}` : 'Metra station';
}

/** Returns null for a bus stop, since every CTA bus is accessible. */
export function getStepFreeText(stop) {
  if (stop.mode === 'bus') return null;
  if (stop.stepFree === null) return 'Step-free access not confirmed';
  return stop.stepFree ? 'Step-free' : 'Not step-free';
}
