const MAX_TAP_DISTANCE_PX = 10;

/**
 * On a phone, a drag cancels the press that it began with. A browser still sends a click when the
 * element follows the mouse, as a sheet's rows do.
 */
export function ignoreClicksAfterDrag() {
  let start = null;

  function stopDragClick(event) {
    const isFromKeyboard = event.detail === 0;
    if (isFromKeyboard || !start) return;
    const distance = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
    if (distance > MAX_TAP_DISTANCE_PX) event.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (start = event), { capture: true });
  window.addEventListener('click', stopDragClick, { capture: true });
}
