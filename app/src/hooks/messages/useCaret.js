import { useState } from "react";

/** Where the caret is in `text`. Inputs report a change and a move in either order, and this holds for both. */
export function useCaret(text) {
  const [reported, setReported] = useState(Infinity);
  const [selection, setSelection] = useState();

  const moveTo = (index) => {
    setReported(index);
    setSelection(undefined);
  };

  return {
    index: Math.min(reported, text.length),
    /** For the input: set only until it has moved there, since a held selection fights the keyboard. */
    selection,
    onSelectionChange: ({ nativeEvent }) => moveTo(nativeEvent.selection.end),
    onChangeText: () => moveTo(reported >= text.length ? Infinity : reported),

    placeAt(index) {
      setReported(index);
      setSelection({ start: index, end: index });
    },
  };
}
