/** While `isHeld()`, keeps a touch on `element` from scrolling the page or ending in a click. */
export function holdStill(element, isHeld) {
  const keep = (event) =>
    isHeld() && event.cancelable && event.preventDefault();

  for (const type of ["touchmove", "touchend"])
    element.addEventListener(type, keep, { passive: false });
}
