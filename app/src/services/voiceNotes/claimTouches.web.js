/**
 * A ref for a view that handles its own drags. Whatever `touch-action` says, Chromium takes a quick
 * slide for a fling, and spends the next tap on stopping it.
 */
export function claimTouches(node) {
  node?.addEventListener("touchmove", keepFromBrowser, { passive: false });
}

const keepFromBrowser = (event) => event.cancelable && event.preventDefault();
