import { useLayoutEffect } from "react";
import { hasMouse } from "@/services/device/pointer";

/** Safari ends a composition before the Enter that confirms it, and marks that key only with this code. */
const COMPOSING_KEY_CODE = 229;

export function useComposerInput(inputRef, value, onKey) {
  useLayoutEffect(() => {
    const { current: input } = inputRef;
    // Its parent holds the old height meanwhile, or the list above would lose its scroll position.
    const { style: holder } = input.parentElement;
    holder.minHeight = `${input.offsetHeight}px`;
    input.style.height = "0";
    input.style.height = `${input.scrollHeight}px`;
    holder.minHeight = "";
  }, [inputRef, value]);

  function onKeyPress(event) {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
    if (shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return;
    if (onKey(key)) event.preventDefault();
  }

  return { rows: 1, ...(hasMouse && { autoFocus: true, onKeyPress }) };
}
