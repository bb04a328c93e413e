/**
 * A browser scrolls an `overflow: hidden` element to reveal a focused child, which displaces a sheet
 * that is still sliding in. On a phone, only a scroll view scrolls.
 */
export function lockClippedViews() {
  function undoScroll({ target }) {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden')
      target.scrollTop = 0;
  }
  window.addEventListener('scroll', undoScroll, { capture: true });
}
