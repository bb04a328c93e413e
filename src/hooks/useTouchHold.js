import { useEffect, useState } from 'react';
import { SECOND_MS } from '../config/constants.js';

/** Releases a hold whose end event never came, such as after a system gesture took the touch. */
const MAX_HOLD_MS = 10 * SECOND_MS;

/**
 * Returns [shownValue, scrollViewProps]. While a finger is on the scroll view, shownValue stays what
 * `value` was when the touch began, so nothing moves under the finger.
 */
export function useTouchHold(value) {
  const [hold, setHold] = useState(null);
  const startHold = () => setHold((currentHold) => currentHold ?? { value });
  const endHold = () => setHold(null);

  useEffect(() => {
    if (!hold) return undefined;
    const timer = setTimeout(() => setHold(null), MAX_HOLD_MS);
    return () => clearTimeout(timer);
  }, [hold]);

  // A drag cancels the touch and continues as scroll events.
  return [
    hold ? hold.value : value,
    {
      onTouchStart: startHold,
      onTouchEnd: endHold,
      onScrollBeginDrag: startHold,
      onScrollEndDrag: endHold,
    },
  ];
}
