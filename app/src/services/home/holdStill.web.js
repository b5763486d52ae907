/** While `isHeld()`, keeps a touch on `element` from scrolling the page or ending in a click. Returns its undoing. */
export function holdStill(element, isHeld) {
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  const keep = (event) =>
    isHeld() && event.cancelable && event.preventDefault();

  element.addEventListener("touchmove", keep, options);
  element.addEventListener("touchend", keep, options);
  return () => listening.abort();
}
