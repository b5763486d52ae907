import { useEffect, useEffectEvent } from "react";

/** How many pixels of wheel double the scale. A trackpad's pinch arrives as far fewer, with Ctrl held. */
const WHEEL_TO_DOUBLE = 300;
const PINCH_TO_DOUBLE = 70;

/** `actions` are by the name of their key. A control that has the focus and uses the key comes first. */
export function useKeys(actions) {
  const act = useEffectEvent((event) => {
    const { key, altKey, ctrlKey, metaKey, defaultPrevented } = event;
    if (!actions[key] || altKey || ctrlKey || metaKey || defaultPrevented)
      return;
    event.preventDefault();
    actions[key]();
  });

  useEffect(() => {
    const listener = (event) => act(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);
}

/** Calls `onZoom(factor, point)` for the wheel anywhere in the window. */
export function useWheelZoom(onZoom) {
  const zoom = useEffectEvent(({ deltaY, ctrlKey, clientX: x, clientY: y }) =>
    onZoom(2 ** (-deltaY / (ctrlKey ? PINCH_TO_DOUBLE : WHEEL_TO_DOUBLE)), {
      x,
      y,
    }),
  );

  useEffect(() => {
    const listener = (event) => {
      event.preventDefault();
      zoom(event);
    };
    document.addEventListener("wheel", listener, { passive: false });
    return () => document.removeEventListener("wheel", listener);
  }, []);
}
