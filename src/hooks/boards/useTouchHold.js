import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../config/constants.js';

/** Times stay current under a finger that rests longer than this. */
const MAX_HOLD_MS = 10 * SECOND_MS;

/**
 * Returns [shownValue, scrollViewProps]. While a finger is on the scroll view, shownValue stays what
 * `value` was when the touch began, so nothing moves under the finger.
 */
export function useTouchHold(value) {
  const [hold, setHold] = useState(null);
  const isHeld = hold !== null;

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setTimeout(() => setHold(null), MAX_HOLD_MS);
    return () => clearTimeout(timer);
  }, [isHeld]);

  // A drag cancels the touch and continues as scroll events; the platforms differ in which comes first.
  const endTouch = () => setHold((currentHold) => (currentHold?.isDragging ? currentHold : null));
  const scrollViewProps = {
    onTouchStart: () => setHold((currentHold) => currentHold ?? { value }),
    onTouchEnd: endTouch,
    onTouchCancel: endTouch,
    onScrollBeginDrag: () =>
      setHold((currentHold) => ({ value, ...currentHold, isDragging: true })),
    onScrollEndDrag: () => setHold(null),
  };

  return [isHeld ? hold.value : value, scrollViewProps];
}
